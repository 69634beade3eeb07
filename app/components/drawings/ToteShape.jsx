import { G, Path, Rect } from 'react-native-svg';

import { colors } from '../../theme';

/** A 66 by 42 tote for a LineDrawing: amber, or a dashed outline when `isAbsent`. */
export default function ToteShape({ x, y, scale = 1, isAbsent = false }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} strokeWidth={2.5 / scale}>
      {isAbsent ? (
        <Path d="M4 3h58l-5 38H9z" strokeDasharray={`${3 / scale} ${6 / scale}`} />
      ) : (
        <>
          <Path d="M5 9h56l-6 32H11z" stroke={colors.accent} fill={colors.accentSurface} />
          <Rect width={66} height={10} rx={3} stroke="none" fill={colors.accent} />
          <Rect x={22} y={19} width={22} height={12} rx={2.5} stroke="none" fill={colors.sticker} />
        </>
      )}
    </G>
  );
}
