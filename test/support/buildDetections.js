import { buildBinLink } from '../../app/utils/links/binLinks';

// Each builder returns what the camera reads on a label centered at `x` and `y`. At `scale` 1 a
// sticker is 80 by 40 points.

function buildBox({ x = 195, y = 380, scale = 1 }, left, top, width, height) {
  return { x: x + left * scale, y: y + top * scale, width: width * scale, height: height * scale };
}

export function buildQrDetection(text, position = {}) {
  return { type: 'qr', text, boundingBox: buildBox(position, -36, -14, 28, 28) };
}

export function buildCodeDetection(text, position = {}) {
  return { type: 'text', text, boundingBox: buildBox(position, -4, -6, 40, 12) };
}

export function buildTapeDetection(text, position = {}) {
  return { type: 'text', text, boundingBox: buildBox(position, -30, -9, 60, 18) };
}

export function buildStickerDetections(bin, position) {
  return [buildQrDetection(buildBinLink(bin.id), position), buildCodeDetection(bin.code, position)];
}
