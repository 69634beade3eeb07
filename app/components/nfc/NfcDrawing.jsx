import { Circle, Path, Rect } from 'react-native-svg';

import { colors } from '../../theme';
import LineDrawing from '../drawings/LineDrawing';

const MARKS_BY_STATUS = {
  waiting: 'M127 62q5 8 0 16M135 57q8 13 0 26M143 53q10 17 0 34',
  success: 'M124 71l9 9 16-18',
  failure: 'M136 56v17M136 83v1',
};

/** A phone beside a round tag, which shows the session's `status`. */
export default function NfcDrawing({ status }) {
  const isFailure = status === 'failure';
  const color = isFailure ? colors.danger : colors.accent;
  const surfaceColor = isFailure ? colors.dangerSurface : colors.accentSurface;
  const isSuccess = status === 'success';

  return (
    <LineDrawing>
      <Rect x={14} y={14} width={60} height={112} rx={12} stroke={colors.control} />
      <Path d="M37 24h14M35 117h18" stroke={colors.control} />
      <Path d="M84 70h14" stroke={colors.control} strokeDasharray="0.1 6.9" />
      <Circle cx={136} cy={70} r={30} stroke={color} fill={isSuccess ? color : surfaceColor} />
      <Path
        d={MARKS_BY_STATUS[status]}
        stroke={isSuccess ? colors.onAccent : color}
        strokeWidth={4}
      />
    </LineDrawing>
  );
}
