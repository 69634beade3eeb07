import QRCode from 'qrcode';

// Scoring all eight masks takes most of the encoder's time, and a random id needs no particular one.
const QR_OPTIONS = { errorCorrectionLevel: 'M', maskPattern: 2 };

// The text before, and the run of, trailing characters that fit the QR's alphanumeric mode.
const SEGMENT_PATTERN = /^(.*?)([0-9A-Z/-]*)$/s;

/** Splitting by hand skips the encoder's shortest-path search, which finds the same segments. */
function splitSegments(text) {
  const [, head, tail] = SEGMENT_PATTERN.exec(text);
  const segments = [
    { data: head, mode: 'byte' },
    { data: tail, mode: 'alphanumeric' },
  ];
  return segments.filter(({ data }) => data !== '');
}

/**
 * Returns the QR code of `text` as an SVG path to stroke with width 1: one line for each horizontal
 * run of dark modules. It spans `moduleCount` units, without the quiet zone.
 */
export function buildQrPath(text) {
  const { size, data } = QRCode.create(splitSegments(text), QR_OPTIONS).modules;
  let path = '';

  for (let row = 0; row < size; row += 1) {
    const rowOffset = row * size;
    for (let column = 0; column < size; column += 1) {
      if (!data[rowOffset + column]) continue;
      const runStart = column;
      while (column < size && data[rowOffset + column]) column += 1;
      path += `M${runStart} ${row}.5H${column}`;
    }
  }
  return { path, moduleCount: size };
}
