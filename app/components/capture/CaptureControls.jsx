import { View } from 'react-native';

import styles from './CaptureControls.styles';
import PhotoSlots from './PhotoSlots';
import ShutterBar from './ShutterBar';
import TypeButton from './TypeButton';
import { useTranslation } from '../../context/TranslationContext';
import { MAX_PHOTOS_PER_CAPTURE } from '../../utils/records/limits';
import AppText from '../AppText';
import Button from '../Button';

const MAX_COUNTER_FONT_SCALE = 1.3;

export default function CaptureControls({ camera, photos, onRemovePhoto, onDone }) {
  const { t } = useTranslation();

  const counter = (
    <View accessible>
      <AppText variant="headline" maxFontSizeMultiplier={MAX_COUNTER_FONT_SCALE}>
        {t('photos.counter', { position: photos.length, total: MAX_PHOTOS_PER_CAPTURE })}
      </AppText>
      <AppText
        variant="secondary"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_COUNTER_FONT_SCALE}
      >
        {t('capture.forThisBin')}
      </AppText>
    </View>
  );
  const doneButton =
    photos.length > 0 ? (
      <Button
        label={t('common.done')}
        isDisabled={camera.isBusy}
        style={styles.done}
        onPress={onDone}
      />
    ) : (
      <TypeButton camera={camera} onPress={onDone} />
    );

  return (
    <>
      <PhotoSlots photos={photos} onRemove={onRemovePhoto} />
      <ShutterBar
        camera={camera}
        isDisabled={photos.length >= MAX_PHOTOS_PER_CAPTURE}
        left={counter}
        right={doneButton}
      />
    </>
  );
}
