import { Circle, Path } from 'react-native-svg';

import { colors } from '../../theme';
import LineDrawing from '../drawings/LineDrawing';
import ToteShape from '../drawings/ToteShape';

/** Two people under one roof, with a tote between them. */
export default function HouseholdDrawing() {
  return (
    <LineDrawing>
      <Path d="M6 58 90 8l84 50M4 132h172" />
      <Circle cx={28} cy={86} r={10} stroke={colors.control} />
      <Path d="M11 132v-11a17 17 0 0 1 34 0v11" stroke={colors.control} />
      <Circle cx={152} cy={86} r={10} stroke={colors.control} />
      <Path d="M135 132v-11a17 17 0 0 1 34 0v11" stroke={colors.control} />
      <ToteShape x={57} y={88} />
    </LineDrawing>
  );
}
