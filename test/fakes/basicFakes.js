import { createEmitter } from '../../app/utils/events/createEmitter';

export function createFakeClock(initialTime = Date.now()) {
  let offsetMs = initialTime - Date.now();
  return {
    getTime: () => Date.now() + offsetMs,
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}

/** Returns `[getValue, setValue, onChange]`. */
function createObservable(initialValue) {
  const changes = createEmitter();
  let value = initialValue;
  function setValue(nextValue) {
    value = nextValue;
    changes.emit();
  }
  return [() => value, setValue, changes.subscribe];
}

export function createFakeAppState() {
  const [isForeground, setForeground, onChange] = createObservable(true);
  return { isForeground, setForeground, onChange };
}

export function createFakeNetwork() {
  const [isOnline, setOnline, onChange] = createObservable(true);
  return { isOnline, setOnline, onChange };
}

/** The system prompt grants the permission. */
export function createFakeCameraPermission(initialPermission = 'granted') {
  const [readPermission, setPermission, onPermissionChange] = createObservable(initialPermission);
  return {
    getPermission: async () => readPermission(),
    requestPermission: async () => setPermission('granted'),
    setPermission,
    onPermissionChange,
  };
}

export function createFakePosture(initialFold = null) {
  const [getFold, setFold, subscribe] = createObservable(initialFold);
  return {
    setFold,
    onChange(listener) {
      listener(getFold());
      return subscribe(() => listener(getFold()));
    },
  };
}

export function createFakeKeyValueStore() {
  const jsonByKey = new Map();
  return {
    read: async (key) => JSON.parse(jsonByKey.get(key) ?? null),
    write: async (key, value) => void jsonByKey.set(key, JSON.stringify(value)),
    remove: async (key) => void jsonByKey.delete(key),
    listKeys: async () => Array.from(jsonByKey.keys()),
  };
}

export function createFakeHaptics() {
  const playedKinds = [];
  return { playedKinds, play: async (kind) => void playedKinds.push(kind) };
}

export function createFakeLinking({ initialUrl = null, linkHost = null } = {}) {
  const urls = createEmitter();
  const linking = {
    linkHost,
    settingsOpenCount: 0,
    getInitialUrl: async () => initialUrl,
    onUrl: urls.subscribe,
    emitUrl: urls.emit,
    async openSettings() {
      linking.settingsOpenCount += 1;
    },
  };
  return linking;
}

export function createFakeLogger() {
  const warnings = [];
  return { warnings, warn: (message, error) => void warnings.push({ message, error }) };
}

export function createFakeShareSheet() {
  const sharedEntries = [];
  const recordShare = async (entry) => void sharedEntries.push(entry);
  return { sharedEntries, shareFile: recordShare, shareText: recordShare };
}
