// VisionCamera names the side that the frame's top is turned to, so 'left' needs a clockwise turn.
const ROTATION_DEGREES_BY_ORIENTATION = { up: 0, left: 90, down: 180, right: 270 };

/** Returns the clockwise rotation that makes a camera frame upright, and its size after that. */
export function getUprightGeometry({ width, height, orientation }) {
  const rotationDegrees = ROTATION_DEGREES_BY_ORIENTATION[orientation];
  const isSideways = rotationDegrees % 180 !== 0;
  return {
    rotationDegrees,
    frameSize: isSideways ? { width: height, height: width } : { width, height },
  };
}

/** Maps a box from pixels of the upright frame to points of a view that it fills, centered. */
export function mapBoxToView(box, frameSize, viewSize) {
  const scale = Math.max(viewSize.width / frameSize.width, viewSize.height / frameSize.height);
  return {
    x: box.x * scale + (viewSize.width - frameSize.width * scale) / 2,
    y: box.y * scale + (viewSize.height - frameSize.height * scale) / 2,
    width: box.width * scale,
    height: box.height * scale,
  };
}
