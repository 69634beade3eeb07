import pluralize from 'pluralize';

/** Shorter words are sizes, units and articles, which have no number. */
const MIN_INFLECTED_LENGTH = 3;

// Household nouns that pluralize's own rules singularize incorrectly.
pluralize.addSingularRule(/(bean|boot|brown|cook|hood|kooz|ones|smooth|scrunch)ies$/, '$1ie');
pluralize.addSingularRule(/^(canvas|christmas|iris|lens|thermos|trellis|xmas)(?:es)?$/, '$1');
pluralize.addSingularRule(/^(die|fuse|menu|taxi|tutu)s$/, '$1');
pluralize.addSingularRule(/^(chili|domino|flamingo|mango|mosquito)es$/, '$1');
pluralize.addPluralRule(/^taxis?$/, 'taxis');

export function pluralizeEnglish(word) {
  return pluralize.plural(word);
}

/**
 * Returns the singular of a folded English word. Going through the plural gives both numbers the
 * same value even for a noun whose singular pluralize does not know.
 */
export function singularizeEnglish(word) {
  if (word.length < MIN_INFLECTED_LENGTH) return word;
  return pluralize.singular(pluralize.plural(word));
}

/**
 * Returns the stem that the singular and the plural of a folded Spanish word share. Spelling does
 * not determine the singular ("cables" is "cable", "sartenes" is "sarten"), so every trailing "e"
 * and "s" is removed from both.
 */
export function stemSpanish(word) {
  if (word.length < MIN_INFLECTED_LENGTH) return word;
  return word
    .replace(/^(.{2,}?)[es]*$/, '$1')
    .replace(/c$/, 'z') // luces, luz
    .replace(/([aeo])i$/, '$1y'); // jerseis, jersey
}
