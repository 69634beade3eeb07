import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import styles from './PeekTopBar.styles';
import { useTranslation } from '../../context/TranslationContext';
import { colors } from '../../theme';
import IconButton from '../IconButton';
import NfcScanButton from '../nfc/NfcScanButton';

/** The torch and the NFC button, with the status as `children` between them. */
export default function PeekTopBar({ hasTorch, isTorchOn, onToggleTorch, onLayout, children }) {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View
      onLayout={onLayout}
      style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {/* Keeps the white status bar readable against a bright wall. */}
      <LinearGradient
        colors={[colors.scrim, colors.transparent]}
        style={[styles.statusBarShade, { height: top * 1.5 }]}
      />
      <View style={styles.row}>
        <View style={styles.side}>
          {hasTorch && (
            <IconButton
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              variant={isTorchOn ? 'primary' : 'overlay'}
              label={t(isTorchOn ? 'peek.torchOff' : 'peek.torchOn')}
              onPress={onToggleTorch}
            />
          )}
        </View>
        {children}
        <View style={styles.side}>
          <NfcScanButton />
        </View>
      </View>
    </View>
  );
}
