import { View } from 'react-native';

import styles from './CountTiles.styles';
import { useTranslation } from '../../context/TranslationContext';
import AppText from '../AppText';

/** A row of large figures. `counts` maps 'shelf', 'bin', 'item' or 'photo' to a number. */
export default function CountTiles({ counts }) {
  const { t, formatNumber } = useTranslation();
  return (
    <View style={styles.tiles}>
      {Object.entries(counts).map(([type, count]) => (
        <View
          key={type}
          accessible
          aria-label={t(`common.${type}Count`, { count })}
          style={styles.tile}
        >
          <AppText variant="headline" color={count > 0 ? 'text' : 'secondaryText'}>
            {formatNumber(count)}
          </AppText>
          <AppText variant="secondary" color="secondaryText">
            {t(`countTiles.${type}`, { count })}
          </AppText>
        </View>
      ))}
    </View>
  );
}
