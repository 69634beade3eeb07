const DEFAULT_LOCALE_BY_LANGUAGE = { en: 'en-us', es: 'es-es' };

const normalizeLocale = (locale) => locale.toLowerCase().replace('_', '-');

/**
 * Returns the entry of `locales` that suits the app's language, or null: the user's own regional
 * variant, else the language's default, else any other variant.
 *
 * @param {string[]} locales
 * @param {{language: 'en'|'es', languageTag: string}} appLocale
 */
export function pickSpeechLocale(locales, { language, languageTag }) {
  const findLocale = (tag) => locales.find((locale) => normalizeLocale(locale) === tag);
  return (
    findLocale(normalizeLocale(languageTag)) ??
    findLocale(DEFAULT_LOCALE_BY_LANGUAGE[language]) ??
    locales.find((locale) => normalizeLocale(locale).split('-')[0] === language) ??
    null
  );
}
