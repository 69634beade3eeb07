import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import styles from './DrawnTote.styles';
import { colors, totePalettes } from '../../theme';
import { parseBinCode } from '../../utils/bins/binCodes';

/** Fills its parent in place of a photo. The bin's code picks the colours. */
export default function DrawnTote({ code }) {
  const palette = totePalettes[parseBinCode(code) % totePalettes.length];
  return (
    <View aria-hidden style={[styles.backdrop, { backgroundColor: palette.backdrop }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 84">
        <Path d="M21 29h58l-5 33q-.6 4-5 4H31q-4.400 0-5-4z" fill={palette.body} />
        <Path d="M21 29h58l-.8 5H21.800z" fill={colors.background} opacity={0.25} />
        <Path
          d="M33 38l1.500 22M67 38l-1.500 22"
          stroke={colors.background}
          strokeWidth={2}
          strokeLinecap="round"
          opacity={0.16}
        />
        <Rect x={16} y={19} width={68} height={11} rx={3.5} fill={palette.lid} />
        <Rect x={40} y={42} width={20} height={12} rx={2} fill={colors.sticker} />
        <Path
          d="M44 46.500h12M44 50h7"
          stroke={colors.control}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
