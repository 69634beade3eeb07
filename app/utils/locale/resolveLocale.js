export const SUPPORTED_LANGUAGES = ['en', 'es'];

/**
 * Returns the app's `language`, and the `languageTag` that formats dates and numbers: the device's
 * regional variant of that language, when it lists one.
 *
 * @param {'system'|'en'|'es'} preference
 * @param {{languageCode: string|null, languageTag: string}[]} deviceLocales In order of preference.
 */
export function resolveLocale(preference, deviceLocales) {
  const candidates = preference === 'system' ? SUPPORTED_LANGUAGES : [preference];
  const deviceLocale = deviceLocales.find(({ languageCode }) => candidates.includes(languageCode));
  const language = deviceLocale?.languageCode ?? candidates[0];
  return { language, languageTag: deviceLocale?.languageTag ?? language };
}
