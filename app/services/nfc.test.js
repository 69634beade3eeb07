import { Platform } from 'react-native';
import NfcManager, { Ndef, NdefStatus, NfcError, NfcTech } from 'react-native-nfc-manager';

import { createNfc } from './nfc';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.lidless' } } }));

// The library's NDEF codec and error classes are real. Only the calls into native code are mocked.
jest.mock('react-native-nfc-manager', () => {
  require('react-native').NativeModules.NfcManager = { addListener() {}, removeListeners() {} };
  return { ...jest.requireActual('react-native-nfc-manager'), __esModule: true, default: {} };
});

const BIN_LINK = 'lidless://bin/3F2B8C1E-7A4D-4E9B-B6F0-5C1D2E3A4B5C';
const NTAG213_STATUS = { status: NdefStatus.ReadWrite, capacity: 137 };

const buildOptions = (controller = new AbortController()) => ({
  signal: controller.signal,
  prompt: 'Prompt',
  failureMessage: 'Failed',
});
const writeUrl = (url = BIN_LINK) => createNfc().writeUrl(url, buildOptions());
const waitForPendingTasks = () => new Promise(jest.requireActual('node:timers').setImmediate);

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Object.assign(NfcManager, {
    start: jest.fn(async () => {}),
    isEnabled: jest.fn(async () => true),
    requestTechnology: jest.fn(async () => NfcTech.Ndef),
    cancelTechnologyRequest: jest.fn(async () => {}),
    invalidateSessionWithErrorIOS: jest.fn(async () => {}),
    getTag: jest.fn(),
    ndefHandler: {
      getNdefStatus: jest.fn(async () => NTAG213_STATUS),
      writeNdefMessage: jest.fn(async () => {}),
    },
    ndefFormatableHandlerAndroid: { formatNdef: jest.fn(async () => {}) },
  });
});

const getWrittenRecords = () =>
  Ndef.decodeMessage(NfcManager.ndefHandler.writeNdefMessage.mock.lastCall[0]);

test('writes the URI record first and the Android application record second', async () => {
  await writeUrl();
  const [uriRecord, applicationRecord] = getWrittenRecords();
  expect(Ndef.uri.decodePayload(uriRecord.payload)).toBe(BIN_LINK);
  expect(Ndef.util.bytesToString(applicationRecord.payload)).toBe('app.lidless');
});

test('fits an https link with a 60-character host on an NTAG213', async () => {
  const url = `https://${'a'.repeat(56)}.com/bin#3F2B8C1E-7A4D-4E9B-B6F0-5C1D2E3A4B5C`;
  await writeUrl(url);
  expect(Ndef.uri.decodePayload(getWrittenRecords()[0].payload)).toBe(url);
});

test('formats a tag that has never been formatted', async () => {
  NfcManager.requestTechnology.mockResolvedValue(NfcTech.NdefFormatable);
  await writeUrl();
  const [bytes] = NfcManager.ndefFormatableHandlerAndroid.formatNdef.mock.lastCall;
  expect(Ndef.uri.decodePayload(Ndef.decodeMessage(bytes)[0].payload)).toBe(BIN_LINK);
});

test('reads the URI record, wherever it is in the message', async () => {
  NfcManager.getTag.mockResolvedValue({
    ndefMessage: [Ndef.textRecord('A'), Ndef.uriRecord(BIN_LINK)],
  });
  expect(await createNfc().readUrl(buildOptions())).toBe(BIN_LINK);
});

test('reads null from a blank tag', async () => {
  NfcManager.getTag.mockResolvedValue({ id: '04A2' });
  expect(await createNfc().readUrl(buildOptions())).toBeNull();
});

test('rejects with NFC_OFF when the adapter is disabled', async () => {
  NfcManager.isEnabled.mockResolvedValue(false);
  await expect(writeUrl()).rejects.toMatchObject({ code: 'NFC_OFF' });
});

test.each([
  ['TAG_LOCKED', { status: NdefStatus.ReadOnly, capacity: 137 }],
  ['TAG_TOO_SMALL', { status: NdefStatus.ReadWrite, capacity: 46 }],
  ['TAG_UNSUPPORTED', { status: NdefStatus.NotSupported, capacity: 0 }],
])('rejects with %s for the NDEF status %j', async (code, ndefStatus) => {
  NfcManager.ndefHandler.getNdefStatus.mockResolvedValue(ndefStatus);
  await expect(writeUrl()).rejects.toMatchObject({ code });
});

test.each([
  ['NFC_CANCELLED', new NfcError.UserCancel()],
  ['NFC_TIMEOUT', new NfcError.Timeout()],
  ['TAG_LOST', new NfcError.TagConnectionLost()],
  ['TAG_LOST', new NfcError.NfcErrorBase('android.nfc.TagLostException')],
  ['NFC_FAILED', new NfcError.Unexpected()],
])('rejects with %s for the library error %p', async (code, error) => {
  NfcManager.requestTechnology.mockRejectedValue(error);
  await expect(writeUrl()).rejects.toMatchObject({ code });
});

test('releases the reader when the signal aborts a waiting session', async () => {
  NfcManager.requestTechnology.mockReturnValue(new Promise(() => {}));
  const controller = new AbortController();
  const session = createNfc().readUrl(buildOptions(controller));
  await waitForPendingTasks();
  controller.abort();
  await expect(session).rejects.toMatchObject({ code: 'NFC_CANCELLED' });
  expect(NfcManager.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
});

test('starts no session until the previous one has released the reader', async () => {
  NfcManager.cancelTechnologyRequest.mockReturnValue(new Promise(() => {}));
  const nfc = createNfc();
  await nfc.writeUrl(BIN_LINK, buildOptions());
  nfc.writeUrl(BIN_LINK, buildOptions());
  await waitForPendingTasks();
  expect(NfcManager.requestTechnology).toHaveBeenCalledTimes(1);
});

test('shows failureMessage in the iOS system sheet after a failed write', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  NfcManager.ndefHandler.writeNdefMessage.mockRejectedValue(new NfcError.TagNotWritable());
  await expect(writeUrl()).rejects.toMatchObject({ code: 'TAG_LOCKED' });
  expect(NfcManager.invalidateSessionWithErrorIOS).toHaveBeenCalledWith('Failed');
});
