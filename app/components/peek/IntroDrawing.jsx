import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import styles from './IntroDrawing.styles';
import { useTranslation } from '../../context/TranslationContext';
import { colors } from '../../theme';
import AppText from '../AppText';
import ToteShape from '../drawings/ToteShape';

const ITEM_KEYS = ['firstItem', 'secondItem', 'thirdItem'];

/** A closed tote in a viewfinder, under the caption that Peek would give it. */
export default function IntroDrawing() {
  const { t } = useTranslation();

  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width={230} height={200} viewBox="0 0 230 200" fill="none" strokeLinecap="round">
        <Path
          stroke={colors.control}
          strokeWidth={3}
          d="M2 34V16Q2 2 16 2h18M196 2h18q14 0 14 14v18M228 166v18q0 14-14 14h-18M34 198H16q-14 0-14-14v-18"
        />
        <ToteShape x={52} y={104} scale={1.9} />
        <Path stroke={colors.text} strokeWidth={2} d="M115 86v50" />
      </Svg>
      <View style={styles.caption}>
        {ITEM_KEYS.map((key) => (
          <AppText key={key} allowFontScaling={false} numberOfLines={1} style={styles.line}>
            {t(`peek.intro.${key}`)}
          </AppText>
        ))}
      </View>
    </View>
  );
}
