import { getCenterX } from './boxes';
import { predictLabelBox } from './labelMotion';
import {
  buildCodeDetection,
  buildStickerDetections,
  buildTapeDetection,
} from '../../../test/support/buildDetections';
import { buildPeekBins } from '../../../test/support/buildPeekScene';
import { openPeekSession } from '../../../test/support/openPeekSession';
import { FRAME_INTERVAL_MS } from '../../../test/support/simulateHandPan';

const bins = buildPeekBins(2);
const [bin, otherBin] = bins;
const PAN_STEP = 10;

/** Returns the horizontal center at which the first caption's label is drawn `delayMs` later. */
function getDrawnX({ labels, motions }, delayMs) {
  const motion = motions[labels[0].id];
  return getCenterX(predictLabelBox(motion, motion.timestamp + delayMs));
}

function panOver(showFrames, { firstStep = 0, stepCount, getDetections }) {
  const results = Array.from({ length: stepCount }, (_, index) =>
    showFrames(getDetections(60 + (firstStep + index) * PAN_STEP)),
  );
  return results.at(-1);
}

test('draws a moving label where it is now, not where it was detected', () => {
  const { showFrames } = openPeekSession({ bins });
  const getDetections = (x) => buildStickerDetections(bin, { x });

  const result = panOver(showFrames, { stepCount: 11, getDetections });

  expect(Math.abs(getDrawnX(result, 2 * FRAME_INTERVAL_MS) - 180)).toBeLessThan(2);
});

test('does not amplify detection noise while the camera is still', () => {
  const { showFrames } = openPeekSession({ bins });

  const distances = [0, 1, -1, 0, 1, -1, 1, 0].map((noise) => {
    const result = showFrames(buildStickerDetections(bin, { x: 195 + noise }));
    return Math.abs(getDrawnX(result, 2 * FRAME_INTERVAL_MS) - 195);
  });

  expect(Math.max(...distances)).toBeLessThan(1.5);
});

test('moves a label that is missed along with the others', () => {
  const { showFrames } = openPeekSession({ bins });
  const getDetections = (x) => buildStickerDetections(otherBin, { x, y: 600 });
  showFrames([...buildStickerDetections(bin, { x: 60 }), ...getDetections(60)]);

  const result = panOver(showFrames, { firstStep: 1, stepCount: 4, getDetections });

  expect(Math.abs(getDrawnX(result, FRAME_INTERVAL_MS) - 110)).toBeLessThan(3);
});

test('keeps a caption in position when its QR drops out', () => {
  const { showFrames } = openPeekSession({ bins });
  showFrames(buildStickerDetections(bin));

  expect(getDrawnX(showFrames([buildCodeDetection(bin.code)], 5), 100)).toBeCloseTo(195);
});

test('keeps the same caption when the camera jumps', () => {
  const { showFrames } = openPeekSession({ bins });
  const { labels } = showFrames(buildStickerDetections(bin, { x: 50 }));

  const result = showFrames(buildStickerDetections(bin, { x: 340 }));

  expect(result.labels.map(({ id }) => id)).toEqual([labels[0].id]);
});

test('keeps a caption through a dropout of four frames', () => {
  const { showFrames } = openPeekSession({ bins });
  showFrames(buildStickerDetections(bin));

  expect(showFrames([], 4).labels).toMatchObject([{ isFading: false }]);
});

test('keeps a caption through one missed frame of a slow phone', () => {
  const { showFrames } = openPeekSession({ bins, frameIntervalMs: 600 });
  showFrames(buildStickerDetections(bin));

  expect(showFrames([]).labels).toMatchObject([{ isFading: false }]);
});

test('fades a caption 400 ms after its label was last seen', () => {
  const { showFrames } = openPeekSession({ bins });
  showFrames(buildStickerDetections(bin));

  expect(showFrames([], 6).labels).toMatchObject([{ isFading: true }]);
});

test('removes a caption 600 ms after its label was last seen', () => {
  const { showFrames } = openPeekSession({ bins });
  showFrames(buildStickerDetections(bin));

  expect(showFrames([], 9).labels).toEqual([]);
});

describe('pulse interval', () => {
  const openGuidedSession = () => openPeekSession({ bins, guidedBins: [bin] });

  test('is null while only other bins are in view', () => {
    const { showFrames } = openGuidedSession();

    expect(showFrames(buildStickerDetections(otherBin)).pulseIntervalMs).toBeNull();
  });

  test('halves when the label looks twice as large', () => {
    const { showFrames } = openGuidedSession();
    const far = showFrames(buildStickerDetections(bin));

    const near = showFrames(buildStickerDetections(bin, { scale: 2 }), 10);

    expect(near.pulseIntervalMs / far.pulseIntervalMs).toBeCloseTo(0.5, 1);
  });

  test.each([
    ['printed code', buildCodeDetection(bin.code)],
    ['larger handwritten code', buildTapeDetection(bin.code, { x: 222 })],
  ])('does not change when a QR becomes readable beside a %s', (_, textDetection) => {
    const { showFrames } = openGuidedSession();
    const { pulseIntervalMs } = showFrames([textDetection]);
    const [qrDetection] = buildStickerDetections(bin);

    expect(showFrames([qrDetection, textDetection], 10).pulseIntervalMs).toBe(pulseIntervalMs);
  });
});
