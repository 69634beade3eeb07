import { useState } from 'react';
import { View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import PhotoImage from './PhotoImage';
import styles from './ZoomablePhoto.styles';
import { useTranslation } from '../../context/TranslationContext';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import AppText from '../AppText';
import IconTile from '../IconTile';

/** One page of PhotoGallery. It takes the photo's own shape, so that a pan stops at its edges. */
export default function ZoomablePhoto({ photo, containerSize }) {
  const { t } = useTranslation();
  const uri = usePhotoUri(photo, 'full');
  const [aspectRatio, setAspectRatio] = useState(null);

  if (!uri) {
    return (
      <View style={[styles.missing, containerSize]}>
        <IconTile isLarge icon="cloud-download-outline" />
        <AppText color="secondaryText" style={styles.message}>
          {t('photos.notDownloaded')}
        </AppText>
      </View>
    );
  }

  return (
    <View style={aspectRatio ? fitContainer(aspectRatio, containerSize) : containerSize}>
      <PhotoImage
        uri={uri}
        contentFit="contain"
        allowDownscaling={false}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      />
    </View>
  );
}
