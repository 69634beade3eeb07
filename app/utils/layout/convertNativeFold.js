/** Returns the Fold (see getWindowLayout.js) of a NativeFold (see modules/fold-posture). */
export function convertNativeFold({ isHalfOpened, isSeparating, x, y, width, height, scale }) {
  const isVertical = height > width;
  let bounds = { x: x / scale, y: y / scale, width: width / scale, height: height / scale };

  // iOS reports a flat fold with the margins that it has when bent, though it hides nothing.
  if (!isSeparating) {
    bounds = isVertical
      ? { ...bounds, x: bounds.x + bounds.width / 2, width: 0 }
      : { ...bounds, y: bounds.y + bounds.height / 2, height: 0 };
  }

  return {
    state: isHalfOpened ? 'halfOpened' : 'flat',
    orientation: isVertical ? 'vertical' : 'horizontal',
    bounds,
  };
}
