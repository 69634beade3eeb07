import memoize from 'lodash/memoize';
import { create as createQrCode } from 'qrcode';

import {
  FIRST_BOARD_Y,
  listVisibleTotes,
  ROW_COUNT,
  ROW_HEIGHT,
  STICKER,
  TOTE,
} from './shelfWorld';
import { colors, fonts } from '../../app/theme';

const TOTE_COLORS = [
  { body: '#a0352f', lid: '#2f6b4a' },
  { body: '#33353a', lid: '#d9a820' },
  { body: '#426b9c', lid: '#28466b' },
  { body: '#6d737b', lid: '#494e55' },
  { body: '#33353a', lid: '#d9a820' },
  { body: '#426b9c', lid: '#28466b' },
  { body: '#47775a', lid: '#2b4d38' },
];

const getQrModules = memoize((text) => createQrCode(text).modules);

function buildGradient(context, line, stops) {
  const gradient = context.createLinearGradient(...line);
  stops.forEach((color, index) => gradient.addColorStop(index / (stops.length - 1), color));
  return gradient;
}

function fillRoundRect(context, { x, y, width, height }, radius, fillStyle) {
  context.fillStyle = fillStyle;
  context.beginPath();
  context.roundRect(x, y, width, height, radius);
  context.fill();
}

function drawQrCode(context, { text, box }) {
  const { size, data } = getQrModules(text);
  const moduleSize = box.width / size;
  context.beginPath();
  data.forEach((isDark, index) => {
    const x = box.x + (index % size) * moduleSize;
    const y = box.y + Math.floor(index / size) * moduleSize;
    if (isDark) context.rect(x, y, moduleSize, moduleSize);
  });
  context.fill();
}

function drawLabel(context, { index, isHandwritten, marks }) {
  if (isHandwritten) {
    const width = Math.max(...marks.map(({ box }) => box.width)) + 30;
    const y = marks[0].box.y - 6;
    context.rotate(index % 2 === 0 ? -0.035 : 0.03);
    fillRoundRect(context, { x: -width / 2, y, width, height: -2 * y }, 1, '#e2cd98');
  } else {
    fillRoundRect(context, STICKER, 3, '#efeee8');
  }

  context.fillStyle = colors.onSticker;
  context.font = isHandwritten ? `19px ${fonts.marker}` : `16px ${fonts.extraBold}`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  for (const mark of marks) {
    const { x, y, width, height } = mark.box;
    if (mark.type === 'qr') drawQrCode(context, mark);
    else context.fillText(mark.text, x + width / 2, y + height / 2 + 1, width);
  }
}

function drawTote(context, tote) {
  const { body, lid } = TOTE_COLORS[tote.index % TOTE_COLORS.length];
  const right = TOTE.width / 2;
  const shade = buildGradient(context, [-right, 0, right, 0], ['#0008', '#0000', '#0000', '#0009']);
  const outline = new Path2D(`M${-right} ${-TOTE.height}H${right}L${right - 10} 0H${10 - right}z`);
  const lidBox = { x: -right - 3, y: -TOTE.height, width: TOTE.width + 6, height: 17 };

  context.save();
  context.translate(tote.x, tote.y);
  for (const fillStyle of [body, shade]) {
    context.fillStyle = fillStyle;
    context.fill(outline);
  }
  fillRoundRect(context, { x: 2 - right, y: 17 - TOTE.height, width: 156, height: 5 }, 0, '#0004');
  fillRoundRect(context, lidBox, 5, lid);
  fillRoundRect(context, lidBox, 5, shade);
  context.translate(0, TOTE.labelY);
  if (tote.marks.length > 0) drawLabel(context, tote);
  context.restore();
}

function drawBoard(context, x, y, width) {
  const shadow = buildGradient(context, [0, y, 0, y + 70], ['#000a', '#0000']);
  fillRoundRect(context, { x, y, width, height: 70 }, 0, shadow);
  fillRoundRect(context, { x, y, width, height: 15 }, 0, '#3b2f20');
  fillRoundRect(context, { x, y, width, height: 6 }, 0, '#a8834f');
}

/** Draws the wall, the boards and the `totes` that `viewport` shows. */
export function drawShelves(canvas, totes, viewport, isTorchOn) {
  const { x, y, zoom, width, height } = viewport;
  const pixelRatio = window.devicePixelRatio;
  Object.assign(canvas, { width: width * pixelRatio, height: height * pixelRatio });
  const context = canvas.getContext('2d');
  context.scale(pixelRatio, pixelRatio);

  const wallColors = isTorchOn
    ? ['#8f887d', '#a59d90', '#746e66']
    : ['#69645d', '#57534d', '#3a3835'];
  context.fillStyle = buildGradient(context, [0, 0, 0, height], wallColors);
  context.fillRect(0, 0, width, height);

  context.scale(zoom, zoom);
  context.translate(-x, -y);
  for (let row = 0; row < ROW_COUNT; row += 1) {
    drawBoard(context, x, FIRST_BOARD_Y + row * ROW_HEIGHT, width / zoom);
  }
  listVisibleTotes(totes, viewport).forEach((tote) => drawTote(context, tote));
}
