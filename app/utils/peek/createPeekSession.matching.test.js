import {
  buildCodeDetection,
  buildQrDetection,
  buildStickerDetections,
  buildTapeDetection,
} from '../../../test/support/buildDetections';
import { buildPeekBin } from '../../../test/support/buildPeekScene';
import { openPeekSession } from '../../../test/support/openPeekSession';
import { buildBinLink } from '../links/binLinks';

const tools = buildPeekBin({ code: 'B014', labelAlias: 'TOOLS' });
const toolsDuplicate = buildPeekBin({ code: 'B014' });
const xmas = buildPeekBin({ code: 'B002', labelAlias: 'XMAS' });
const otherXmas = buildPeekBin({ code: 'B004', labelAlias: 'XMAS' });
const xmasLights = buildPeekBin({ code: 'B005', labelAlias: 'XMAS LIGHTS' });

const getBinIds = ({ labels }) => labels.map((label) => label.content.binIds);

function readCaptions(bins, detections, frameCount) {
  return getBinIds(openPeekSession({ bins }).showFrames(detections, frameCount));
}

test('gives one caption for the QR, the code and the alias of a sticker', () => {
  const alias = buildTapeDetection('TOOLS', { x: 211, y: 392, scale: 0.4 });

  expect(readCaptions([tools], [...buildStickerDetections(tools), alias])).toEqual([[tools.id]]);
});

test('gives one caption for a bin whose tape is far from its sticker', () => {
  const detections = [...buildStickerDetections(tools), buildTapeDetection('TOOLS', { y: 600 })];

  expect(readCaptions([tools], detections)).toEqual([[tools.id]]);
});

test('lets the QR settle a code that two bins share', () => {
  const captions = readCaptions([tools, toolsDuplicate], buildStickerDetections(toolsDuplicate));

  expect(captions).toEqual([[toolsDuplicate.id]]);
});

test('keeps the settled bin when its QR is no longer readable', () => {
  const { showFrames } = openPeekSession({ bins: [tools, toolsDuplicate] });
  showFrames(buildStickerDetections(tools));

  expect(getBinIds(showFrames([buildCodeDetection('B014')], 20))).toEqual([[tools.id]]);
});

test('trusts the QR when the code beside it reads as another bin', () => {
  const detections = [buildQrDetection(buildBinLink(tools.id)), buildCodeDetection('B004')];

  expect(readCaptions([tools, otherXmas], detections)).toEqual([[tools.id]]);
});

test('gives each of two tubs with a shared alias a caption for both bins', () => {
  const detections = [100, 290].map((x) => buildTapeDetection('XMAS', { x }));

  expect(readCaptions([xmas, otherXmas], detections, 3)).toEqual([
    [xmas.id, otherXmas.id],
    [xmas.id, otherXmas.id],
  ]);
});

test('reads an alias that spans two lines, and not its first line alone', () => {
  const detections = [buildTapeDetection('LIGHTS', { y: 402 }), buildTapeDetection('XMAS')];

  expect(readCaptions([xmas, xmasLights], detections)).toEqual([[xmasLights.id]]);
});

test('does not join lines of two different tubs', () => {
  const detections = [buildTapeDetection('XMAS'), buildTapeDetection('LIGHTS', { y: 560 })];

  expect(readCaptions([xmas, xmasLights], detections)).toEqual([[xmas.id]]);
});

test('shows no caption for one frame of a corrected reading', () => {
  expect(readCaptions([tools], [buildCodeDetection('8014')], 1)).toEqual([]);
});

test('shows the caption after two frames of a corrected reading', () => {
  expect(readCaptions([tools], [buildCodeDetection('8014')], 2)).toEqual([[tools.id]]);
});

test('shows no caption for a label in the cropped part of the frame', () => {
  expect(readCaptions([tools], buildStickerDetections(tools, { x: -60 }), 3)).toEqual([]);
});

test('drops the caption of a bin that is deleted while in view', () => {
  const { showFrames, setInventory } = openPeekSession({ bins: [tools] });
  showFrames(buildStickerDetections(tools));

  setInventory({ bins: [] });

  expect(getBinIds(showFrames(buildStickerDetections(tools)))).toEqual([]);
});

test('adds a bin that takes the alias while it is in view', () => {
  const { showFrames, setInventory } = openPeekSession({ bins: [xmas] });
  showFrames([buildTapeDetection('XMAS')]);

  setInventory({ bins: [xmas, otherXmas] });

  expect(getBinIds(showFrames([buildTapeDetection('XMAS')]))).toEqual([[xmas.id, otherXmas.id]]);
});
