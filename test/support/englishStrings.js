const { translations } = require('../../app/locales/translations');

const PLACEHOLDER_PATTERN = /%\{\w+\}/;

/** Returns `[key, text]` for every string of a locale, with plural forms as separate keys. */
function flattenStrings(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

const spanishText = flattenStrings(translations.es)
  .map(([, text]) => text)
  .join('\n');

// The literal parts of the English strings that occur in no Spanish string.
const englishFragments = flattenStrings(translations.en)
  .flatMap(([, text]) => text.split(PLACEHOLDER_PATTERN))
  .map((fragment) => fragment.trim())
  .filter((fragment) => /[a-z]{3}/i.test(fragment) && !spanishText.includes(fragment));

/** Returns those of `texts` that hold an English string, or a missing translation's marker. */
function findEnglishTexts(texts) {
  const containsFragment = (text, fragment) =>
    ` ${text.replace(/[,.]/g, ' ')} `.includes(` ${fragment.replace(/[,.]/g, ' ').trim()} `);
  return texts.filter(
    (text) =>
      text.includes('[missing') ||
      englishFragments.some((fragment) => containsFragment(text, fragment)),
  );
}

module.exports = { findEnglishTexts, flattenStrings };
