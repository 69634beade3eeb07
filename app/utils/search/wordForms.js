import { pluralizeEnglish, singularizeEnglish } from '../text/singularize';

// An inventory can mix languages, so every word is inflected as both English and Spanish. A form
// that is no word in either matches nothing. Each rule is `[pattern, replacement]`.

const SPANISH_SINGULAR_RULES = [
  [/^(.{2,})s$/, '$1'],
  [/^(.+(?:[dijlnrsuxy]|ch|um))es$/, '$1'],
  [/ces$/, 'z'],
  [/([aeo])is$/, '$1y'],
];

const SPANISH_PLURAL_RULES = [
  [/([aeiou])$/, '$1s'],
  [/([dijlnrsuxy]|ch|um)$/, '$1es'],
  [/z$/, 'ces'],
];

/** The singular of a plural that lacks its last letters: "batteri", "kniv", "luce", "boxe". */
const PARTIAL_PLURAL_RULES = [
  [/(.{3})ie?$/, '$1y'],
  [/knive?$/, 'knife'],
  [/(l|r|ea|oa)ve?$/, '$1f'],
  [/(.{2})ce?$/, '$1z'],
  [/(x|ch|sh|ss|.{4}[dlnr])e$/, '$1'],
];

/** Plurals that may not contain their singular. Testing for them first keeps indexing fast. */
const IRREGULAR_PLURAL = /([civ]es|[aeo]is|ice|men|eet|eeth|eese|ople)$/;

function applyRules(rules, word) {
  return rules
    .filter(([pattern]) => pattern.test(word))
    .map(([pattern, replacement]) => word.replace(pattern, replacement));
}

export function listSingulars(word) {
  return [singularizeEnglish(word), ...applyRules(SPANISH_SINGULAR_RULES, word)];
}

export function listPlurals(word) {
  return [pluralizeEnglish(word), ...applyRules(SPANISH_PLURAL_RULES, word)];
}

export function listPartialPluralSingulars(word) {
  return applyRules(PARTIAL_PLURAL_RULES, word);
}

/** Returns the singulars that are not a prefix of `word`: "knife" for "knives". */
export function listIrregularSingulars(word) {
  if (!IRREGULAR_PLURAL.test(word)) return [];
  return listSingulars(word).filter((singular) => !word.startsWith(singular));
}
