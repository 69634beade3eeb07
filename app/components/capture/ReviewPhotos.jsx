import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';

import DraftThumbnail from './DraftThumbnail';
import styles from './ReviewPhotos.styles';
import { useTranslation } from '../../context/TranslationContext';
import { MAX_PHOTOS_PER_CAPTURE } from '../../utils/records/limits';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** The draft's photos, each of which opens the viewer, and a tile that goes back to the camera. */
export default function ReviewPhotos({ binId, photos, isGrid = false }) {
  const navigation = useNavigation();
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal={!isGrid}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={!isGrid && styles.strip}
      contentContainerStyle={[styles.content, isGrid && styles.grid]}
    >
      {photos.map((photo, index) => (
        <DraftThumbnail
          key={photo.fileRef}
          photo={photo}
          label={t('photos.enlarge', { position: index + 1, total: photos.length })}
          style={isGrid ? styles.gridTile : styles.photo}
          onPress={() => navigation.navigate('PhotoViewer', { binId, draftFileRef: photo.fileRef })}
        />
      ))}
      {photos.length < MAX_PHOTOS_PER_CAPTURE && (
        <Touchable
          aria-label={t('review.addPhoto')}
          onPress={() => navigation.replace('Capture', { binId })}
          style={[styles.addTile, isGrid && styles.gridTile]}
        >
          <Icon name="camera-outline" size={24} color="accent" />
          <AppText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={1.3}
            style={styles.addLabel}
          >
            {t('review.addPhoto')}
          </AppText>
        </Touchable>
      )}
    </ScrollView>
  );
}
