export function hasLetterOrDigit(text) {
  return /[\p{L}\p{N}]/u.test(text);
}
