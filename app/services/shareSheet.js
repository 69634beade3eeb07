import Share from 'react-native-share';

import { createError } from '../utils/errors/createError';

async function openShareSheet(options) {
  try {
    await Share.open({ ...options, failOnCancel: false });
  } catch (cause) {
    throw createError('SHARE_FAILED', `Share.open failed: ${cause.message}`, { cause });
  }
}

/**
 * Both functions also resolve when the user cancels. The receiver sees the file's own name, and on
 * Android the file must be in the cache directory, which react-native-share's provider exposes.
 */
export function createShareSheet() {
  return {
    shareFile: ({ uri, mimeType }) => openShareSheet({ url: uri, type: mimeType }),
    shareText: ({ message }) => openShareSheet({ message }),
  };
}
