import AsyncStorage from '@react-native-async-storage/async-storage';

/** Stores JSON values for drafts, preferences and the entitlement. An unset key reads as null. */
export function createKeyValueStore() {
  return {
    read: async (key) => JSON.parse(await AsyncStorage.getItem(key)),
    write: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    remove: (key) => AsyncStorage.removeItem(key),
    listKeys: () => AsyncStorage.getAllKeys(),
  };
}
