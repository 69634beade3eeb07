/**
 * Returns an Error with a `code` that callers branch on. Screens show the locale string
 * `errors.<code>`; `message` is technical and is only logged.
 */
export function createError(code, message, properties = {}) {
  return Object.assign(new Error(message), { code }, properties);
}
