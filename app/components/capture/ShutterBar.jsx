import { ActivityIndicator, View } from 'react-native';

import styles from './ShutterBar.styles';
import { useTranslation } from '../../context/TranslationContext';
import { colors } from '../../theme';
import Touchable from '../Touchable';

/** The glowing shutter of a `camera` from useStillCamera, centered between `left` and `right`. */
export default function ShutterBar({ camera, isDisabled = false, left, right }) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={styles.left}>{left}</View>
      <Touchable
        aria-label={t('capture.takePhoto')}
        aria-busy={camera.isBusy}
        isDisabled={isDisabled || !camera.canTakePhoto}
        onPress={camera.takePhoto}
        style={styles.shutter}
        pressedStyle={styles.pressed}
      >
        {camera.isBusy && <ActivityIndicator color={colors.accent} />}
      </Touchable>
      <View style={styles.right}>{right}</View>
    </View>
  );
}
