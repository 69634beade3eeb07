import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';

// JavaScript cannot measure the print renderer's font, so these are upper bounds of the advance
// widths, in em, of Helvetica, Arial and Roboto in bold. The first matching pattern applies.
const CHARACTER_WIDTHS = [
  [/[ I.,'’]/, 0.3],
  [/\d/, 0.56],
  [/[GOQÒ-ÖØ]/, 0.78],
  [/[MW@%Æ]/, 1],
  [/[!-ÿ]/, 0.73],
];
const OTHER_CHARACTER_WIDTH = 1.3;

function estimateWidth(text) {
  return sumBy(
    Array.from(text),
    (character) =>
      CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? OTHER_CHARACTER_WIDTH,
  );
}

const estimateWidestLine = (lines) => Math.max(...lines.map(estimateWidth));

/** Returns the largest font size, up to `maxFontSize`, at which all `lines` fit in `maxWidth`. */
export function fitFontSize(lines, maxWidth, maxFontSize) {
  return Math.min(maxFontSize, maxWidth / estimateWidestLine(lines));
}

/** Returns `text` as the two lines that are closest in width. A single word is cut in half. */
export function splitIntoTwoLines(text) {
  const words = text.split(' ');
  if (words.length === 1) {
    const characters = Array.from(text);
    const middleIndex = Math.ceil(characters.length / 2);
    return [characters.slice(0, middleIndex).join(''), characters.slice(middleIndex).join('')];
  }
  const candidates = words
    .slice(1)
    .map((_, index) => [words.slice(0, index + 1).join(' '), words.slice(index + 1).join(' ')]);
  return minBy(candidates, estimateWidestLine);
}
