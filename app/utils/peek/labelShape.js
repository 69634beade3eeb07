import { getCenterX, getCenterY, uniteBoxes } from './boxes';

/**
 * A label's parts are read on and off. Its `parts` remember where each kind lies, measured from the
 * label's anchor in label heights, so any one of them gives the same pose. Neither the caption nor
 * the pulse rate jumps when a QR becomes readable beside its text.
 *
 * @typedef {{x: number, y: number, height: number}} Pose The anchor and the label's height, in points.
 * @typedef {{qr?: Box, code?: Box, alias?: Box}} Parts
 */

/** The height of the sticker or the tape over the height of what was read on it. */
const LABEL_HEIGHT_RATIOS = { qr: 1.35, code: 3.2, alias: 2 };

/** Returns the pose of a label that has no parts yet. */
export function estimatePose({ kind, box }) {
  return { x: getCenterX(box), y: getCenterY(box), height: box.height * LABEL_HEIGHT_RATIOS[kind] };
}

/** Returns the pose that a reading of a known `part` implies. OCR widths are steadier than heights. */
export function measurePose(part, box) {
  const height = box.width / part.width;
  return {
    x: getCenterX(box) - getCenterX(part) * height,
    y: getCenterY(box) - getCenterY(part) * height,
    height,
  };
}

/** Returns `box`, given in points, as a part of the label at `pose`. */
export function buildPart(box, pose) {
  return {
    x: (box.x - pose.x) / pose.height,
    y: (box.y - pose.y) / pose.height,
    width: box.width / pose.height,
    height: box.height / pose.height,
  };
}

/** Returns the box around all parts, in points from the anchor of a label of `height`. */
export function getLabelExtent(parts, height) {
  const extent = Object.values(parts).reduce(uniteBoxes);
  return {
    x: extent.x * height,
    y: extent.y * height,
    width: extent.width * height,
    height: extent.height * height,
  };
}
