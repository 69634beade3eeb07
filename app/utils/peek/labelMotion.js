/**
 * Everything that the UI thread needs to draw one label until the next frame is detected.
 *
 * @typedef {object} Motion
 * @property {number} timestamp When the camera saw the label at `box`.
 * @property {import('./boxes').Box} box
 * @property {number} velocityX Points per millisecond.
 * @property {number} velocityY
 * @property {number} updatedAt When this Motion replaced the previous one.
 * @property {number} errorX How far the previous one was from this one at `updatedAt`.
 * @property {number} errorY
 */

export const MAX_PREDICTION_MS = 300;
const ERROR_DECAY_MS = 30;
/** Points per millisecond. Slower motion is mostly noise, which would shake a still caption. */
const NOISE_SPEED = 0.045;

/** Returns where the label is at `time`. A correction is blended in, so the caption does not jump. */
export function predictLabelBox(motion, time) {
  'worklet';
  const { box } = motion;
  const elapsedMs = Math.min(Math.max(time - motion.timestamp, 0), MAX_PREDICTION_MS);
  const errorWeight = Math.exp(-Math.max(time - motion.updatedAt, 0) / ERROR_DECAY_MS);
  return {
    x: box.x + motion.velocityX * elapsedMs + motion.errorX * errorWeight,
    y: box.y + motion.velocityY * elapsedMs + motion.errorY * errorWeight,
    width: box.width,
    height: box.height,
  };
}

/** Returns the Motion that continues `previousMotion`, if any, at `time`, and its `targetBox` then. */
export function buildMotion({ box, velocityX, velocityY, timestamp }, previousMotion, time) {
  const squaredSpeed = velocityX ** 2 + velocityY ** 2;
  const confidence = squaredSpeed / (squaredSpeed + NOISE_SPEED ** 2);
  const motion = {
    timestamp,
    box,
    velocityX: velocityX * confidence,
    velocityY: velocityY * confidence,
    updatedAt: time,
    errorX: 0,
    errorY: 0,
  };
  const targetBox = predictLabelBox(motion, time);
  if (previousMotion) {
    const drawnBox = predictLabelBox(previousMotion, time);
    motion.errorX = drawnBox.x - targetBox.x;
    motion.errorY = drawnBox.y - targetBox.y;
  }
  return { motion, targetBox };
}
