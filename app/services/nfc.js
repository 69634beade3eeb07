import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import NfcManager, { Ndef, NdefStatus, NfcError, NfcTech } from 'react-native-nfc-manager';

import { createError } from '../utils/errors/createError';

/**
 * A session waits for one tag. It rejects with NFC_OFF, NFC_CANCELLED, NFC_TIMEOUT, NFC_BUSY,
 * TAG_LOCKED, TAG_TOO_SMALL, TAG_UNSUPPORTED, TAG_LOST or NFC_FAILED.
 *
 * @typedef {object} NfcSessionOptions
 * @property {AbortSignal} signal Ends the session with NFC_CANCELLED.
 * @property {string} prompt Shown in the system sheet while it waits.
 * @property {string} failureMessage Shown in the system sheet when the session fails.
 *
 * @typedef {object} Nfc
 * @property {boolean} hasSystemSheet Whether the system shows its own sheet during a session.
 * @property {() => Promise<boolean>} isSupported
 * @property {() => Promise<void>} openSettings
 * @property {(options: NfcSessionOptions) => Promise<string|null>} readUrl Null without a URI record.
 * @property {(url: string, options: NfcSessionOptions) => Promise<void>} writeUrl
 */

const CODES_BY_ERROR_CLASS = new Map([
  [NfcError.RadioDisabled, 'NFC_OFF'],
  [NfcError.UserCancel, 'NFC_CANCELLED'],
  [NfcError.Timeout, 'NFC_TIMEOUT'],
  [NfcError.SystemBusy, 'NFC_BUSY'],
  [NfcError.TagNotWritable, 'TAG_LOCKED'],
  [NfcError.TagSizeTooSmall, 'TAG_TOO_SMALL'],
  [NfcError.TagConnectionLost, 'TAG_LOST'],
  [NfcError.TagNotConnected, 'TAG_LOST'],
  [NfcError.RetryExceeded, 'TAG_LOST'],
]);

/** On Android, the message of a failed transfer is the Java exception's text. */
const ANDROID_TAG_LOST_PATTERN = /TagLostException|IOException|Tag.*out of date/;

function toCodedError(error) {
  if (error.code) return error;
  const isTagLost = ANDROID_TAG_LOST_PATTERN.test(error.message);
  const code =
    CODES_BY_ERROR_CLASS.get(error.constructor) ?? (isTagLost ? 'TAG_LOST' : 'NFC_FAILED');
  return createError(code, `The NFC session failed: ${error}`, { cause: error });
}

async function readConnectedTag() {
  const records = (await NfcManager.getTag())?.ndefMessage ?? [];
  const uriRecord = records.find((record) =>
    Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_URI),
  );
  return uriRecord ? Ndef.uri.decodePayload(uriRecord.payload) : null;
}

async function writeConnectedTag(url, technology) {
  // iOS reads the first URI record. The second record makes Android open this app.
  const bytes = Ndef.encodeMessage([
    Ndef.uriRecord(url),
    Ndef.androidApplicationRecord(Constants.expoConfig.android.package),
  ]);
  if (technology === NfcTech.NdefFormatable) {
    return NfcManager.ndefFormatableHandlerAndroid.formatNdef(bytes);
  }

  const { status, capacity } = await NfcManager.ndefHandler.getNdefStatus();
  if (status === NdefStatus.NotSupported) {
    throw createError('TAG_UNSUPPORTED', 'The NDEF status is NotSupported');
  }
  if (status === NdefStatus.ReadOnly)
    throw createError('TAG_LOCKED', 'The NDEF status is ReadOnly');
  if (capacity < bytes.length) {
    throw createError('TAG_TOO_SMALL', `capacity ${capacity} is below ${bytes.length} bytes`);
  }
  return NfcManager.ndefHandler.writeNdefMessage(bytes);
}

const createAbortError = () => createError('NFC_CANCELLED', 'The signal was aborted');

function rejectOnAbort(signal) {
  return new Promise((_, reject) => {
    signal.addEventListener('abort', () => reject(createAbortError()));
  });
}

async function runSession(handleTag, { signal, prompt }) {
  await NfcManager.start();
  if (!(await NfcManager.isEnabled())) throw createError('NFC_OFF', 'The NFC adapter is disabled');
  if (signal.aborted) throw createAbortError();

  // Only Android reports NdefFormatable, for a tag that has never been formatted.
  const request = NfcManager.requestTechnology([NfcTech.Ndef, NfcTech.NdefFormatable], {
    alertMessage: prompt,
  });
  const technology = await Promise.race([request, rejectOnAbort(signal)]);
  if (!technology) throw createError('TAG_UNSUPPORTED', 'The tag offers no NDEF technology');
  return handleTag(technology);
}

/** @returns {Nfc} */
export function createNfc() {
  const isIos = Platform.OS === 'ios';
  let previousRelease = Promise.resolve();

  // Ending an iOS session without a message shows a check mark, also after a failed write.
  function releaseAfterFailure({ failureMessage }) {
    if (isIos) return NfcManager.invalidateSessionWithErrorIOS(failureMessage);
    return NfcManager.cancelTechnologyRequest();
  }

  // Android holds the reader for a second after a session. The result does not wait for that, and
  // the next session does. A release fails when the system has already ended the session.
  function enqueueSession(handleTag, options) {
    const session = previousRelease.then(() => runSession(handleTag, options));
    const release = session.then(
      () => NfcManager.cancelTechnologyRequest(),
      () => releaseAfterFailure(options),
    );
    previousRelease = Promise.allSettled([release]);
    return session.catch((error) => Promise.reject(toCodedError(error)));
  }

  return {
    hasSystemSheet: isIos,
    isSupported: () => NfcManager.isSupported(),
    openSettings: () => (isIos ? Linking.openSettings() : NfcManager.goToNfcSetting()),
    readUrl: (options) => enqueueSession(readConnectedTag, options),
    writeUrl: (url, options) =>
      enqueueSession((technology) => writeConnectedTag(url, technology), options),
  };
}
