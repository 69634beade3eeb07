import { listVisibleTotes, TOTE } from './shelfWorld';

const PIXELS_PER_POINT = 2.5;
/** The frame is wider than the view by this many points on each side, as a 4:3 sensor is. */
const CROPPED_MARGIN = 60;
const MIN_READABLE_HEIGHTS = { qr: 22, text: 3.5 };
const DROPOUT_RATE = 0.2;
const MISREADING_RATE = 0.1;
const NOISE = 0.8;
const MISREADINGS = { 0: 'O', S: '5', B: '8' };

const getNoise = () => (Math.random() * 2 - 1) * NOISE;

function misreadText({ type, text }) {
  if (type === 'qr' || Math.random() > MISREADING_RATE) return text;
  return text.replace(/[0SB]/, (character) => MISREADINGS[character]);
}

/** Returns the PeekFrame that a phone would report for the viewport, with its usual faults. */
export function simulateDetections(totes, viewport) {
  const { zoom } = viewport;
  const frameWidth = viewport.width + 2 * CROPPED_MARGIN;
  const detections = [];

  for (const tote of listVisibleTotes(totes, viewport)) {
    for (const mark of tote.marks) {
      const x = (tote.x + mark.box.x - viewport.x) * zoom + CROPPED_MARGIN;
      const y = (tote.y + TOTE.labelY + mark.box.y - viewport.y) * zoom;
      const width = mark.box.width * zoom;
      const height = mark.box.height * zoom;
      const isInFrame =
        x >= 0 && y >= 0 && x + width <= frameWidth && y + height <= viewport.height;
      const isRead = height >= MIN_READABLE_HEIGHTS[mark.type] && Math.random() >= DROPOUT_RATE;
      if (!isInFrame || !isRead) continue;

      const toPixels = (value) => (value + getNoise()) * PIXELS_PER_POINT;
      detections.push({
        type: mark.type,
        text: misreadText(mark),
        boundingBox: {
          x: toPixels(x),
          y: toPixels(y),
          width: toPixels(width),
          height: toPixels(height),
        },
      });
    }
  }

  const frameSize = {
    width: frameWidth * PIXELS_PER_POINT,
    height: viewport.height * PIXELS_PER_POINT,
  };
  return { timestamp: Date.now(), frameSize, detections };
}
