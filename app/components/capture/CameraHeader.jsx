import { View } from 'react-native';

import styles from './CameraHeader.styles';
import { useTranslation } from '../../context/TranslationContext';
import { getBinLabel } from '../../utils/bins/getBinLabel';
import AppText from '../AppText';
import BinChip from '../bins/BinChip';
import IconButton from '../IconButton';
import NavigationHeader from '../NavigationHeader';

/** Close, `title` followed by the bin's label, and the torch of a `camera` from useStillCamera. */
export default function CameraHeader({ title, bin, camera, onClose }) {
  const { t } = useTranslation();
  const { isTorchOn } = camera;

  return (
    <NavigationHeader
      left={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
      right={
        camera.isRunning && (
          <IconButton
            role="switch"
            aria-checked={isTorchOn}
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            variant={isTorchOn ? 'tinted' : 'card'}
            label={t('capture.torch')}
            onPress={camera.toggleTorch}
          />
        )
      }
    >
      <View
        accessible
        role="heading"
        aria-label={`${title} ${getBinLabel(bin)}`}
        style={styles.title}
      >
        <AppText variant="heading" numberOfLines={1}>
          {title}
        </AppText>
        <View style={styles.chip}>
          <BinChip bin={bin} />
        </View>
      </View>
    </NavigationHeader>
  );
}
