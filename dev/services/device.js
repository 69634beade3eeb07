import { createDatabase } from '../../app/services/database';
import { createFakeCameraPermission, createFakePosture } from '../../test/fakes/basicFakes';
import { DEVICES } from '../../test/support/devices';

/** The real expo-sqlite, with the failures that the panel's Disk option selects. */
export function createPreviewDatabase(settings) {
  const database = createDatabase();
  let connection = null;

  async function openConnection() {
    const sqlite = await database.open();
    return Object.assign(Object.create(sqlite), {
      async runAsync(...parameters) {
        if (settings.get('disk') === 'full') throw new Error('database or disk is full');
        return sqlite.runAsync(...parameters);
      },
    });
  }

  return {
    async open() {
      if (settings.get('disk') === 'corrupt') throw new Error('file is not a database');
      connection ??= openConnection();
      return connection;
    },
  };
}

export function createPreviewNetwork(settings) {
  return {
    isOnline: () => settings.get('network') === 'online',
    onChange: (listener) => settings.onChange('network', () => listener()),
  };
}

export function createPreviewCameraPermission(settings) {
  const toPermission = (value) => (value === 'ask' ? 'undetermined' : value);
  const permission = createFakeCameraPermission(toPermission(settings.get('camera')));
  settings.onChange('camera', (value) => permission.setPermission(toPermission(value)));

  async function requestPermission() {
    settings.set('camera', 'granted');
    // The panel keeps the choice in its own URL, for the next reload.
    window.parent.postMessage({ previewOption: { name: 'camera', value: 'granted' } });
  }
  return { ...permission, requestPermission };
}

export function createPreviewPosture(settings) {
  const posture = createFakePosture(DEVICES[settings.get('device')].fold);
  settings.onChange('device', (device) => posture.setFold(DEVICES[device].fold));
  return posture;
}

export function createPreviewLocalization(settings) {
  settings.onChange('locale', () => window.location.reload());
  const languageTag = settings.get('locale');
  const [languageCode, regionCode] = languageTag.split('-');
  return { getLocales: () => [{ languageCode, languageTag, regionCode }] };
}

/** Downloads a shared file, whose URI is `<object URL>#<file name>`, and logs shared text. */
export function createPreviewShareSheet() {
  return {
    async shareFile({ uri }) {
      const [href, fileName = ''] = uri.split('#');
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
    },
    shareText: async ({ message }) => console.info(message),
  };
}
