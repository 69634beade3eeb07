import { ScrollView, View } from 'react-native';

import styles from './PhotoPicker.styles';
import PickerThumbnail from './PickerThumbnail';
import { useTranslation } from '../../context/TranslationContext';

/** The viewer's thumbnails: one scrolling row, or with `isGrid` as many rows as they need. */
export default function PhotoPicker({ photos, index, isGrid = false, onIndexChange }) {
  const { t } = useTranslation();
  const thumbnails = photos.map((photo, photoIndex) => (
    <PickerThumbnail
      key={photo.id ?? photo.fileRef}
      photo={photo}
      label={t('photos.show', { position: photoIndex + 1, total: photos.length })}
      isSelected={photoIndex === index}
      style={isGrid ? styles.large : styles.small}
      onPress={() => onIndexChange(photoIndex)}
    />
  ));

  if (isGrid) return <View style={styles.grid}>{thumbnails}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {thumbnails}
    </ScrollView>
  );
}
