import { getCaptionBox } from './captionGeometry';

/**
 * @typedef {{size: 'full'|'line'|'chip', side: 'above'|'below'|'over'}} Placement
 *
 * @typedef {object} CaptionRequest
 * @property {import('./boxes').Box} labelBox
 * @property {{x: number, y: number}} travel How far the label moves until the next layout.
 * @property {object} dimensions See getCaptionDimensions.
 * @property {boolean} isMatch
 * @property {Placement|null} previousPlacement
 */

const SIZES = ['chip', 'line', 'full'];
const SIDES_BY_SIZE = {
  chip: ['above', 'below', 'over'],
  line: ['above', 'below'],
  full: ['above', 'below'],
};
const MIN_GAP = 4;
/** The share of its own label that a caption may cover when the bounds push it back. */
const MAX_LABEL_COVER = 0.25;
/** The extra room that a caption needs to grow or to move back above, so noise cannot flip it. */
const HYSTERESIS = 6;

function isImprovement({ size, side }, previousPlacement) {
  if (!previousPlacement) return false;
  if (size !== previousPlacement.size) {
    return SIZES.indexOf(size) > SIZES.indexOf(previousPlacement.size);
  }
  return SIDES_BY_SIZE[size].indexOf(side) < SIDES_BY_SIZE[size].indexOf(previousPlacement.side);
}

/**
 * Returns the edges of the area that a caption needs until the next layout. One that is held at the
 * edge of `bounds` slides against the others while the camera pans, and needs that stretch too.
 */
function getReservedArea({ labelBox, travel }, box, side, bounds) {
  const laterBounds = {
    x: bounds.x - travel.x,
    y: bounds.y - travel.y,
    width: bounds.width,
    height: bounds.height,
  };
  const laterBox = getCaptionBox(labelBox, box, side, laterBounds);
  return {
    left: Math.min(box.x, laterBox.x),
    top: Math.min(box.y, laterBox.y),
    right: Math.max(box.x, laterBox.x) + box.width,
    bottom: Math.max(box.y, laterBox.y) + box.height,
  };
}

function isAreaFree(area, gap, slots, ownIndex) {
  const left = area.left - gap;
  const top = area.top - gap;
  const right = area.right + gap;
  const bottom = area.bottom + gap;
  for (let index = 0; index < slots.length; index += 1) {
    const other = slots[index]?.area;
    if (!other || index === ownIndex) continue;
    if (top < other.bottom && other.top < bottom && left < other.right && other.left < right) {
      return false;
    }
  }
  return true;
}

function findSlot(request, size, { index, slots, bounds }) {
  const { labelBox, previousPlacement } = request;
  const dimensions = request.dimensions[size];
  if (dimensions.width > bounds.width || dimensions.height > bounds.height) return null;
  const maxCover = labelBox.height * MAX_LABEL_COVER;

  for (const side of SIDES_BY_SIZE[size]) {
    const placement = { size, side };
    const margin = isImprovement(placement, previousPlacement) ? HYSTERESIS : 0;
    const box = getCaptionBox(labelBox, dimensions, side, bounds);
    if (side === 'above' && box.y + box.height + margin > labelBox.y + maxCover) continue;
    if (side === 'below' && box.y - margin < labelBox.y + labelBox.height - maxCover) continue;
    const area = getReservedArea(request, box, side, bounds);
    if (isAreaFree(area, MIN_GAP + margin, slots, index)) return { placement, area };
  }
  return null;
}

/**
 * Places captions inside `bounds` without overlap. Each gets a chip before any grows, and matches
 * reach their final size before the others start.
 *
 * @param {CaptionRequest[]} requests
 * @returns {(Placement|null)[]} Null for a caption that has no room even as a chip.
 */
export function layoutCaptions(requests, bounds) {
  const slots = requests.map(() => null);

  for (const isMatchPass of [true, false]) {
    SIZES.forEach((size, sizeIndex) => {
      requests.forEach((request, index) => {
        if (request.isMatch !== isMatchPass) return;
        const hasSmallerSize = slots[index]?.placement.size === SIZES[sizeIndex - 1];
        if (!hasSmallerSize) return;
        slots[index] = findSlot(request, size, { index, slots, bounds }) ?? slots[index];
      });
    });
  }
  return slots.map((slot) => slot?.placement ?? null);
}
