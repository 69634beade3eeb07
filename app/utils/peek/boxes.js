/** @typedef {{x: number, y: number, width: number, height: number}} Box */

export const getCenterX = (box) => box.x + box.width / 2;
export const getCenterY = (box) => box.y + box.height / 2;

export function uniteBoxes(a, b) {
  const x = Math.min(a.x, b.x);
  const y = Math.min(a.y, b.y);
  return {
    x,
    y,
    width: Math.max(a.x + a.width, b.x + b.width) - x,
    height: Math.max(a.y + a.height, b.y + b.height) - y,
  };
}

/** Returns the larger of the horizontal and vertical gaps. It is negative when the boxes overlap. */
export function getGap(a, b) {
  return Math.max(
    a.x - b.x - b.width,
    b.x - a.x - a.width,
    a.y - b.y - b.height,
    b.y - a.y - a.height,
  );
}

export function containsPoint(box, x, y) {
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

/** Returns the start, along one axis, that keeps `length` inside the bounds. */
export function clampStart(start, length, boundsStart, boundsLength) {
  'worklet';
  return Math.max(boundsStart, Math.min(start, boundsStart + boundsLength - length));
}
