import { View } from 'react-native';

import PhotoImage from './PhotoImage';
import styles from './PickerThumbnail.styles';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import Icon from '../Icon';
import Touchable from '../Touchable';

export default function PickerThumbnail({ photo, label, isSelected, style, onPress }) {
  const uri = usePhotoUri(photo, 'thumbnail');
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.ring, isSelected && styles.selected, style]}
    >
      <View style={styles.frame}>
        {uri ? (
          <PhotoImage uri={uri} />
        ) : (
          <Icon name="cloud-download-outline" color="secondaryText" />
        )}
      </View>
    </Touchable>
  );
}
