import { buildStickerDetections } from './buildDetections';

export const FRAME_INTERVAL_MS = 1000 / 15;
export const DETECTION_DELAY_MS = 60;
const NOISE = 1;
const COLUMN_COUNT = 3;

/** A Lehmer generator of numbers from 0 to 1, so that every run sees the same frames. */
function createRandom() {
  let state = 1;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

/** Sweeps left and right at up to 200 points a second, with a vertical drift and a tremor. */
function getCameraOffset(time) {
  const oscillate = (amplitude, periodMs) => amplitude * Math.sin((2 * Math.PI * time) / periodMs);
  return { x: oscillate(80, 2500) + oscillate(1, 170), y: oscillate(20, 1700) + oscillate(1, 130) };
}

/**
 * Simulates a hand-held pan over the stickers of `bins`, which form a grid in `viewSize`. Returns
 * the `frames` that the camera reports, and `getPosition(binIndex, time)`, a sticker's true center.
 */
export function simulateHandPan({ bins, viewSize, frameCount, scale = 1, dropoutRate = 0.2 }) {
  const getRandom = createRandom();
  const getNoise = () => (getRandom() * 2 - 1) * NOISE;
  const rowCount = Math.ceil(bins.length / COLUMN_COUNT);

  function getPosition(binIndex, time) {
    const offset = getCameraOffset(time);
    const column = binIndex % COLUMN_COUNT;
    const row = Math.floor(binIndex / COLUMN_COUNT);
    return {
      x: (viewSize.width * (column + 1)) / (COLUMN_COUNT + 1) + offset.x,
      y: (viewSize.height * (row + 1)) / (rowCount + 1) + offset.y,
    };
  }

  const frames = Array.from({ length: frameCount }, (_, frameIndex) => {
    const timestamp = frameIndex * FRAME_INTERVAL_MS;
    const detections = bins.flatMap((bin, binIndex) => {
      if (getRandom() < dropoutRate) return [];
      const { x, y } = getPosition(binIndex, timestamp);
      return buildStickerDetections(bin, { x: x + getNoise(), y: y + getNoise(), scale });
    });
    return { timestamp, frameSize: viewSize, detections };
  });
  return { frames, getPosition };
}
