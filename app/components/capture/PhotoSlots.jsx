import times from 'lodash/times';
import { View } from 'react-native';

import DraftThumbnail from './DraftThumbnail';
import styles from './PhotoSlots.styles';
import { useTranslation } from '../../context/TranslationContext';
import { MAX_PHOTOS_PER_CAPTURE } from '../../utils/records/limits';
import Icon from '../Icon';

/** One square for each photo that a capture can hold. */
export default function PhotoSlots({ photos, onRemove }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {photos.map((photo, index) => (
        <View key={photo.fileRef} style={styles.slot}>
          <DraftThumbnail
            photo={photo}
            label={t('capture.removePhotoNumber', { position: index + 1 })}
            style={styles.photo}
            onPress={() => onRemove(photo)}
          >
            <View style={styles.removeMark}>
              <Icon name="close" size={12} />
            </View>
          </DraftThumbnail>
        </View>
      ))}
      {times(MAX_PHOTOS_PER_CAPTURE - photos.length, (index) => (
        <View key={index} style={styles.slot}>
          <View style={styles.empty} />
        </View>
      ))}
    </View>
  );
}
