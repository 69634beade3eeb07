import { Image } from 'expo-image';
import { View } from 'react-native';

import styles from './BinThumbnail.styles';
import DrawnTote from './DrawnTote';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { getBinCover } from '../../utils/bins/getBinCover';

/** The bin's cover photo or a drawn tote: a square of `size` points, or sized by `style`. */
export default function BinThumbnail({ bin, size, style }) {
  const uri = usePhotoUri(getBinCover(bin), 'thumbnail');
  return (
    <View aria-hidden style={[styles.frame, size && { width: size, height: size }, style]}>
      {uri ? (
        <Image accessibilityLabel="" source={{ uri }} recyclingKey={bin.id} style={styles.image} />
      ) : (
        <DrawnTote code={bin.code} />
      )}
    </View>
  );
}
