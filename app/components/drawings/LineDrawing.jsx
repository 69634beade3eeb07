import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { colors } from '../../theme';

/** The 180 by 140 canvas of an empty state's drawing. Shapes default to a grey stroke. */
export default function LineDrawing({ children }) {
  return (
    <View aria-hidden>
      <Svg width={180} height={140} viewBox="0 0 180 140">
        <G
          fill="none"
          stroke={colors.outline}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}
