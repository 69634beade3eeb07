import Constants from 'expo-constants';
import * as Linking from 'expo-linking';

/** `linkHost` is the build setting for https links on NFC tags, or null. */
export function createLinking() {
  return {
    linkHost: Constants.expoConfig.extra?.linkHost ?? null,
    getInitialUrl: () => Linking.getInitialURL(),
    onUrl(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    openSettings: () => Linking.openSettings(),
  };
}
