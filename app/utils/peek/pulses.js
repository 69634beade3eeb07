import clamp from 'lodash/clamp';

const MIN_INTERVAL_MS = 150;
const MAX_INTERVAL_MS = 1200;
/** A printed label at about two metres. */
const FAR_HEIGHT_RATIO = 0.02;
const MAX_HEAVY_INTERVAL_MS = 250;
const MAX_MEDIUM_INTERVAL_MS = 600;

/** Returns the milliseconds between pulses. `heightRatio` is the label's height over the view's. */
export function getPulseInterval(heightRatio) {
  if (!(heightRatio > 0)) return MAX_INTERVAL_MS;
  return clamp(
    (MAX_INTERVAL_MS * FAR_HEIGHT_RATIO) / heightRatio,
    MIN_INTERVAL_MS,
    MAX_INTERVAL_MS,
  );
}

export function getPulseStrength(intervalMs) {
  if (intervalMs <= MAX_HEAVY_INTERVAL_MS) return 'heavy';
  return intervalMs <= MAX_MEDIUM_INTERVAL_MS ? 'medium' : 'light';
}
