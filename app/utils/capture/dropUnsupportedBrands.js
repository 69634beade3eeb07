import getEditDistance from 'damerau-levenshtein';

import { foldBrand } from './foldBrand';

/** Shorter brands must be read exactly, since one wrong letter makes another word of them. */
const MIN_FUZZY_BRAND_LENGTH = 6;
const MAX_BRAND_WORD_COUNT = 4;

/** Returns every run of consecutive words, joined, because a logo can span words and lines. */
function listPhrases(texts) {
  const words = texts
    .join(' ')
    .split(/[\s/-]+/)
    .map(foldBrand)
    .filter(Boolean);
  return words.flatMap((word, startIndex) =>
    Array.from({ length: MAX_BRAND_WORD_COUNT }, (_, index) =>
      words.slice(startIndex, startIndex + index + 1).join(''),
    ),
  );
}

function isSameBrand(brand, phrase) {
  if (brand.length < MIN_FUZZY_BRAND_LENGTH) return brand === phrase;
  return Math.abs(brand.length - phrase.length) <= 1 && getEditDistance(brand, phrase).steps <= 1;
}

/** Models invent plausible brands, so a brand stays only when the photo's text shows it. */
export function dropUnsupportedBrands(items, packagingTexts) {
  const phrases = listPhrases(packagingTexts);
  return items.map((item) => {
    const brand = foldBrand(item.brand);
    const isSupported = phrases.some((phrase) => isSameBrand(brand, phrase));
    return isSupported ? item : { ...item, brand: null };
  });
}
