import { isUuid } from '../records/isValidRecord';

// Labels and tags outlive every release: add forms here, and never change or remove one.
const SCHEME_LINK_PATTERN = /^lidless:\/{2,3}bin(?:\/([^?#]*?)\/?)?(?:[?#].*)?$/i;
const HTTPS_LINK_PATTERN = /^https:\/\/[^/?#]+\/bin\/?(?:\?[^#]*)?(?:#(.*))?$/i;

/** Returns the text of a label's QR code. An uppercase id fits the QR's denser alphanumeric mode. */
export function buildBinLink(binId) {
  return `lidless://bin/${binId.toUpperCase()}`;
}

/** Returns the link for an NFC tag. A browser never sends the fragment, so the host sees no id. */
export function buildTagLink(binId, linkHost) {
  return linkHost ? `https://${linkHost}/bin#${binId.toUpperCase()}` : buildBinLink(binId);
}

/**
 * Parses either form of link, with any host and in any case.
 *
 * @returns {{binId: string|null}|null} Null when `url` is not a bin link. `binId` is lowercase, and
 *   null when the id is malformed.
 */
export function parseBinLink(url) {
  if (typeof url !== 'string') return null;
  const trimmedUrl = url.trim();
  const match = SCHEME_LINK_PATTERN.exec(trimmedUrl) ?? HTTPS_LINK_PATTERN.exec(trimmedUrl);
  if (!match) return null;
  const binId = match[1]?.toLowerCase();
  return { binId: isUuid(binId) ? binId : null };
}
