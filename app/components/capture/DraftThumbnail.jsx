import { ActivityIndicator, View } from 'react-native';

import styles from './DraftThumbnail.styles';
import { useServices } from '../../context/ServicesContext';
import { colors } from '../../theme';
import { isModelMissing } from '../../utils/capture/getRecognitionNotice';
import Icon from '../Icon';
import PhotoImage from '../photos/PhotoImage';
import Touchable from '../Touchable';

/** A DraftPhoto that shows whether it is still being recognized, or failed to be. */
export default function DraftThumbnail({ photo, label, style, onPress, children }) {
  const { photoStore } = useServices();
  const isPending = photo.status === 'pending';
  const hasFailed = photo.status === 'failed' && !isModelMissing(photo.errorCode);

  return (
    <Touchable aria-label={label} aria-busy={isPending} onPress={onPress} style={style}>
      <View aria-hidden style={styles.frame}>
        <PhotoImage uri={photoStore.getThumbnailUri(photo.fileRef)} />
        {isPending && (
          <View style={styles.pending}>
            <ActivityIndicator color={colors.accent} />
          </View>
        )}
        {hasFailed && (
          <View style={styles.failed}>
            <Icon name="alert-circle" size={18} color="accent" />
          </View>
        )}
      </View>
      {children}
    </Touchable>
  );
}
