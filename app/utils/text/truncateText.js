const SPLIT_SURROGATE = /[\ud800-\udbff]$/;

/** Returns at most `maxLength` UTF-16 units of `text`, and never half of a surrogate pair. */
export function truncateText(text, maxLength) {
  return text.slice(0, maxLength).replace(SPLIT_SURROGATE, '');
}
