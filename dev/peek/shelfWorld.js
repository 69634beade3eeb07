import { buildBinLink } from '../../app/utils/links/binLinks';

// The shelves in world units, which are points at zoom 1. Racks of six totes stand side by side.
export const ROW_COUNT = 3;
export const ROW_HEIGHT = 190;
export const COLUMN_WIDTH = 180;
export const FIRST_BOARD_Y = 278;
export const FIRST_COLUMN_X = 105;
export const TOTE = { width: 160, height: 128, labelY: -42 };
export const STICKER = { x: -42, y: -21, width: 84, height: 42 };
export const QR_BOX = { x: -37, y: -15, width: 30, height: 30 };
export const CODE_BOX = { x: -3, y: -6, width: 41, height: 12 };

const RACK_COLUMN_COUNT = 2;
const MIN_TOTE_COUNT = 6;
const MAX_TAPE_LINE_LENGTH = 12;
const MAX_TAPE_TEXT_WIDTH = 120;
const TAPE_LINE_HEIGHT = 19;
const TAPE_CHARACTER_WIDTH = 13;

/** A long alias is written on two lines. */
function splitAlias(alias) {
  const middleIndex = alias.indexOf(' ', alias.length / 3);
  if (alias.length <= MAX_TAPE_LINE_LENGTH || middleIndex < 0) return [alias];
  return [alias.slice(0, middleIndex), alias.slice(middleIndex + 1)];
}

/** Returns what is written on a tote, with boxes measured from the center of its label. */
function listMarks(bin) {
  if (!bin) return [];
  if (!bin.labelAlias) {
    return [
      { type: 'qr', text: buildBinLink(bin.id), box: QR_BOX },
      { type: 'text', text: bin.code, box: CODE_BOX },
    ];
  }
  return splitAlias(bin.labelAlias).map((text, index, lines) => {
    const width = Math.min(text.length * TAPE_CHARACTER_WIDTH, MAX_TAPE_TEXT_WIDTH);
    const y = (index - lines.length / 2) * TAPE_LINE_HEIGHT;
    return { type: 'text', text, box: { x: -width / 2, y, width, height: TAPE_LINE_HEIGHT } };
  });
}

/** Returns a tote for each bin, at the middle of its base. Unlabeled ones fill the first rack. */
export function buildTotes(bins) {
  return Array.from({ length: Math.max(bins.length, MIN_TOTE_COUNT) }, (_, index) => {
    const rackIndex = Math.floor(index / (ROW_COUNT * RACK_COLUMN_COUNT));
    const column = rackIndex * RACK_COLUMN_COUNT + (index % RACK_COLUMN_COUNT);
    const row = Math.floor(index / RACK_COLUMN_COUNT) % ROW_COUNT;
    return {
      index,
      x: FIRST_COLUMN_X + column * COLUMN_WIDTH,
      y: FIRST_BOARD_Y + row * ROW_HEIGHT,
      isHandwritten: Boolean(bins[index]?.labelAlias),
      marks: listMarks(bins[index]),
    };
  });
}

/** A viewport is `{ x, y, zoom, width, height }`: the world point at its top left, and its size. */
export function listVisibleTotes(totes, { x, width, zoom }) {
  return totes.filter((tote) => tote.x > x - TOTE.width && tote.x < x + width / zoom + TOTE.width);
}
