import { PACK_COUNT } from './fileSet';

const INVITE_URL_PREFIX = 'lidless://join?files=';
const FILE_ID_SOURCE = '[\\w-]{10,100}';
const INVITE_URL_PATTERN = new RegExp(
  `lidless://join/?\\?files=(${FILE_ID_SOURCE}(?:\\.${FILE_ID_SOURCE}){${PACK_COUNT}})(?![\\w-])`,
);

/** The link holds file ids only, which give no access to anyone whom the owner has not invited. */
export function buildInviteUrl(fileIds) {
  return INVITE_URL_PREFIX + fileIds.join('.');
}

/** True also for a link that was cut short. */
export function isInviteUrl(url) {
  return /^lidless:\/\/join(?:[/?]|$)/.test(url);
}

/** Returns the file ids of the invitation anywhere in `text`, such as a pasted message, or null. */
export function findInviteFileIds(text) {
  return INVITE_URL_PATTERN.exec(text)?.[1].split('.') ?? null;
}
