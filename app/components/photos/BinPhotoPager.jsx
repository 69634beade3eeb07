import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, View } from 'react-native';

import styles from './BinPhotoPager.styles';
import PagerPhoto from './PagerPhoto';
import { useTranslation } from '../../context/TranslationContext';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import AppText from '../AppText';
import DrawnTote from '../bins/DrawnTote';

/** Fills its parent with the bin's photos, newest first. A tap opens the viewer. */
export default function BinPhotoPager({ bin }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [size, onLayout] = useMeasuredSize();
  const [visiblePhotoId, setVisiblePhotoId] = useState(null);
  const { photos } = bin;
  if (photos.length === 0) return <DrawnTote code={bin.code} />;

  const pageWidth = size?.width ?? 0;
  const pageIndex = Math.max(
    0,
    photos.findIndex((photo) => photo.id === visiblePhotoId),
  );

  function handleScroll({ nativeEvent }) {
    const index = Math.round(nativeEvent.contentOffset.x / pageWidth);
    // The first page follows the cover, so a newly saved photo shows at once.
    setVisiblePhotoId(index > 0 ? photos[index]?.id : null);
  }

  const renderPage = ({ item: photo, index }) => (
    <PagerPhoto
      photo={photo}
      code={bin.code}
      label={t('photos.enlarge', { position: index + 1, total: photos.length })}
      style={size}
      onPress={() => navigation.navigate('PhotoViewer', { binId: bin.id, photoId: photo.id })}
    />
  );

  return (
    <>
      <View onLayout={onLayout} style={styles.pager}>
        <FlatList
          // A new width or photo list moves every page, so the list starts again at `pageIndex`.
          key={`${pageWidth} ${photos.length}`}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={photos}
          renderItem={renderPage}
          initialScrollIndex={pageIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(data, index) => ({ index, length: pageWidth, offset: pageWidth * index })}
          onScroll={handleScroll}
        />
      </View>{' '}
      {photos.length > 1 && (
        <View style={styles.counter}>
          <AppText variant="caption" maxFontSizeMultiplier={1.2}>
            {t('photos.counter', { position: pageIndex + 1, total: photos.length })}
          </AppText>
        </View>
      )}
    </>
  );
}
