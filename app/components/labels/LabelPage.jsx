import range from 'lodash/range';
import { memo } from 'react';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { colors } from '../../theme';
import { LABEL_FONT_FAMILY, LABEL_FONT_SIZE, layOutLabel } from '../../utils/labels/layOutLabel';
import { getCellBounds, LABELS_PER_PAGE } from '../../utils/labels/papers';

// In the page's millimetres. Lines are wider than in print, to stay visible at preview size.
const PAGE_RADIUS = 5;
const STICKER_RADIUS = 3;
const LINE_WIDTH = 0.6;

function PrintedLabel({ label, cell }) {
  const { qr, lines } = layOutLabel(label, cell);
  return (
    <>
      <Path d={qr.path} transform={qr.transform} stroke={colors.onSticker} fill="none" />
      {lines.map(({ text, transform }) => (
        <G key={transform} transform={transform}>
          <Text
            fill={colors.onSticker}
            fontFamily={LABEL_FONT_FAMILY}
            fontSize={LABEL_FONT_SIZE}
            fontWeight="bold"
          >
            {text}
          </Text>
        </G>
      ))}
    </>
  );
}

/** The edge of a precut sticker, shaded when it is already used, or the line to cut along. */
function CellOutline({ cell, label, hasCutLines }) {
  if (hasCutLines && label) {
    return <Rect {...cell} fill="none" stroke={colors.control} strokeWidth={LINE_WIDTH} />;
  }
  const isSkipped = label === null;
  if (hasCutLines && !isSkipped) return null;
  return (
    <Rect
      {...cell}
      rx={STICKER_RADIUS}
      fill={isSkipped ? colors.paperRule : 'none'}
      fillOpacity={0.5}
      stroke={colors.paperRule}
      strokeWidth={LINE_WIDTH}
    />
  );
}

/** One page of paginateLabels, drawn `scale` points to the millimetre. */
function LabelPage({ pageLabels, paper, hasCutLines, scale }) {
  const { width, height } = paper;
  return (
    <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
      <Rect width={width} height={height} rx={PAGE_RADIUS} fill={colors.paper} />
      {range(LABELS_PER_PAGE).map((cellIndex) => {
        const cell = getCellBounds(paper, cellIndex);
        const label = pageLabels[cellIndex];
        return (
          <G key={cellIndex}>
            <CellOutline cell={cell} label={label} hasCutLines={hasCutLines} />
            {label && <PrintedLabel label={label} cell={cell} />}
          </G>
        );
      })}
    </Svg>
  );
}

export default memo(LabelPage);
