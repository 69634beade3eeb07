import clamp from 'lodash/clamp';

import { clampStart } from './boxes';

/** In points, at the default text size. The caption's styles are built from these. */
export const CAPTION_METRICS = {
  paddingVertical: 7,
  headerHeight: 24,
  lineHeight: 18,
  fullWidth: 148,
  lineWidth: 124,
  chipHeight: 27,
  chipPadding: 22,
  minChipWidth: 44,
  chipCharacterWidth: 10,
  stemLength: 15,
};
export const MAX_CAPTION_FONT_SCALE = 1.4;
/** Of the view's width, so that a narrow phone still fits two full captions side by side. */
const MAX_WIDTH_RATIO = 0.42;

/** Returns the width and height of a caption at each of its three sizes. */
export function getCaptionDimensions({ label, lines }, { fontScale, viewWidth }) {
  const { paddingVertical, headerHeight, lineHeight, fullWidth, lineWidth } = CAPTION_METRICS;
  const { chipHeight, chipPadding, chipCharacterWidth, minChipWidth } = CAPTION_METRICS;
  const scale = Math.min(Math.max(fontScale, 1), MAX_CAPTION_FONT_SCALE);
  const getHeight = (lineCount) =>
    2 * paddingVertical + (headerHeight + lineHeight * lineCount) * scale;
  const chipWidth = clamp(chipPadding + label.length * chipCharacterWidth, minChipWidth, lineWidth);

  return {
    // A caption without items has one line that says so.
    full: {
      width: Math.min(fullWidth, viewWidth * MAX_WIDTH_RATIO) * scale,
      height: getHeight(Math.max(lines.length, 1)),
    },
    line: { width: lineWidth * scale, height: getHeight(1) },
    chip: { width: chipWidth * scale, height: chipHeight * scale },
  };
}

/** Returns the box of a caption on one `side` of its label, moved inside `bounds` if necessary. */
export function getCaptionBox(labelBox, { width, height }, side, bounds) {
  'worklet';
  const x = labelBox.x + (labelBox.width - width) / 2;
  let y = labelBox.y + (labelBox.height - height) / 2;
  if (side === 'above') y = labelBox.y - CAPTION_METRICS.stemLength - height;
  if (side === 'below') y = labelBox.y + labelBox.height + CAPTION_METRICS.stemLength;
  return {
    x: clampStart(x, width, bounds.x, bounds.width),
    y: clampStart(y, height, bounds.y, bounds.height),
    width,
    height,
  };
}
