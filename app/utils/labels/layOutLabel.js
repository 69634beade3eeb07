import { buildQrPath } from './buildQrPath';
import { fitFontSize, splitIntoTwoLines } from './fitText';

/** Each platform's own sans-serif, since the print renderer cannot load the app's fonts. */
export const LABEL_FONT_FAMILY = 'Helvetica, Arial, sans-serif';

/** Text is set at this size and scaled down, because web views raise small font sizes. */
export const LABEL_FONT_SIZE = 100;

// Lengths are in millimetres. docs/labels.md gives the reading distances behind them.
const QR_BOX_SIZE = 49;
const QUIET_ZONE_MODULE_COUNT = 4;
const RIGHT_PADDING = 3.5;
const MAX_CODE_FONT_SIZE = 20;
const MAX_ALIAS_FONT_SIZE = 7;
const MIN_SINGLE_LINE_FONT_SIZE = 4.5;
const LINE_GAP = 3;
const CAP_HEIGHT_RATIO = 0.72;

const buildTransform = (x, y, scale) =>
  `translate(${x.toFixed(2)} ${y.toFixed(2)}) scale(${scale.toFixed(4)})`;

function layOutQr(url, cell) {
  const { path, moduleCount } = buildQrPath(url);
  const moduleSize = QR_BOX_SIZE / (moduleCount + 2 * QUIET_ZONE_MODULE_COUNT);
  const x = cell.x + QUIET_ZONE_MODULE_COUNT * moduleSize;
  const y = cell.y + (cell.height - moduleCount * moduleSize) / 2;
  return { path, transform: buildTransform(x, y, moduleSize) };
}

function fitAlias(labelAlias, maxWidth) {
  const singleLineFontSize = fitFontSize([labelAlias], maxWidth, MAX_ALIAS_FONT_SIZE);
  const texts =
    singleLineFontSize >= MIN_SINGLE_LINE_FONT_SIZE ? [labelAlias] : splitIntoTwoLines(labelAlias);
  const fontSize = fitFontSize(texts, maxWidth, MAX_ALIAS_FONT_SIZE);
  return texts.map((text) => ({ text, fontSize }));
}

/** Stacks the code and the alias beside the QR code, centred vertically. */
function layOutLines(code, labelAlias, cell) {
  const maxWidth = cell.width - QR_BOX_SIZE - RIGHT_PADDING;
  const lines = [
    { text: code, fontSize: fitFontSize([code], maxWidth, MAX_CODE_FONT_SIZE) },
    ...(labelAlias ? fitAlias(labelAlias, maxWidth) : []),
  ];
  const getAdvance = ({ fontSize }) => LINE_GAP + fontSize * CAP_HEIGHT_RATIO;
  const blockHeight = lines.reduce((height, line) => height + getAdvance(line), -LINE_GAP);

  let baseline = cell.y + (cell.height - blockHeight) / 2 - LINE_GAP;
  return lines.map((line) => {
    baseline += getAdvance(line);
    const scale = line.fontSize / LABEL_FONT_SIZE;
    return { text: line.text, transform: buildTransform(cell.x + QR_BOX_SIZE, baseline, scale) };
  });
}

/**
 * Returns the drawing of one label, for the printed page and its preview alike. Each SVG
 * `transform` places its element in the page's millimetres.
 *
 * @param {{code: string, labelAlias: string|null, url: string}} label
 * @param {{x: number, y: number, width: number, height: number}} cell
 * @returns {{qr: {path, transform}, lines: {text, transform}[]}}
 */
export function layOutLabel({ code, labelAlias, url }, cell) {
  return { qr: layOutQr(url, cell), lines: layOutLines(code, labelAlias, cell) };
}
