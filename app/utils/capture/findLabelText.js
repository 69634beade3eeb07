import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import { uniteBoxes } from '../peek/boxes';
import { collapseWhitespace } from '../text/collapseWhitespace';
import { hasLetterOrDigit } from '../text/hasLetterOrDigit';

const MIN_SECOND_LINE_HEIGHT_RATIO = 0.6;
const STRAY_END_PUNCTUATION = /^[\s.,:;'"`|_~*·•-]+|[\s.,:;'"`|_~*·•-]+$/g;

const getRight = (box) => box.x + box.width;
const getBottom = (box) => box.y + box.height;
const getVerticalGap = (a, b) => Math.max(a.y - getBottom(b), b.y - getBottom(a));

/** The user aims at the label, so tall text near the center beats the tub's own lettering. */
function getProminence({ x, y, width, height }, imageSize) {
  const offsetX = (x + width / 2) / imageSize.width - 0.5;
  const offsetY = (y + height / 2) / imageSize.height - 0.5;
  return height * (1 - Math.hypot(offsetX, offsetY));
}

function isSecondLine(mainBox, box) {
  return (
    box.height >= mainBox.height * MIN_SECOND_LINE_HEIGHT_RATIO &&
    getVerticalGap(mainBox, box) < mainBox.height &&
    box.x < getRight(mainBox) &&
    mainBox.x < getRight(box)
  );
}

/**
 * Picks the label among the lines that text recognition read in a photo: the most prominent line,
 * with a second one directly above or below it. Two lines are the most that Peek matches.
 *
 * @returns {{text: string, boundingBox: object|null}} `text` is empty when there is no label.
 */
export function findLabelText({ imageSize, lines }) {
  const readableLines = lines.filter((line) => hasLetterOrDigit(line.text));
  const mainLine = maxBy(readableLines, (line) => getProminence(line.boundingBox, imageSize));
  if (!mainLine) return { text: '', boundingBox: null };

  const secondLine = minBy(
    readableLines.filter(
      (line) => line !== mainLine && isSecondLine(mainLine.boundingBox, line.boundingBox),
    ),
    (line) => getVerticalGap(mainLine.boundingBox, line.boundingBox),
  );
  const labelLines = sortBy([mainLine, secondLine].filter(Boolean), 'boundingBox.y');
  const text = collapseWhitespace(labelLines.map((line) => line.text).join(' '));
  return {
    text: text.replace(STRAY_END_PUNCTUATION, '').toUpperCase(),
    boundingBox: labelLines.map((line) => line.boundingBox).reduce(uniteBoxes),
  };
}
