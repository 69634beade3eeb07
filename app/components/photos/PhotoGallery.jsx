import { useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';

import styles from './PhotoGallery.styles';
import ZoomablePhoto from './ZoomablePhoto';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';

const MAX_ZOOM_SCALE = 5;
const RENDERED_PAGE_COUNT = 3;
const getPhotoKey = (photo) => photo.id ?? photo.fileRef;

/** Swipes between `photos`, and zooms the one at `index` by pinch or double tap. */
export default function PhotoGallery({ photos, index, onIndexChange }) {
  const gallery = useRef(null);
  const [size, onLayout] = useMeasuredSize();
  const renderPhoto = useCallback(
    (photo) => <ZoomablePhoto photo={photo} containerSize={size} />,
    [size],
  );

  // Gallery reports a swipe before its animation ends, and setIndex would cut that short.
  const reportedIndex = useRef(index);
  useEffect(() => {
    if (index !== reportedIndex.current) gallery.current?.setIndex(index);
  }, [index]);

  function handleIndexChange(nextIndex) {
    reportedIndex.current = nextIndex;
    onIndexChange(nextIndex);
  }

  return (
    <View onLayout={onLayout} style={styles.gallery}>
      {size && (
        <Gallery
          // Gallery keeps its own index, which a changed list would leave on the wrong photo.
          key={photos.map(getPhotoKey).join()}
          ref={gallery}
          data={photos}
          keyExtractor={getPhotoKey}
          renderItem={renderPhoto}
          initialIndex={index}
          onIndexChange={handleIndexChange}
          maxScale={MAX_ZOOM_SCALE}
          windowSize={RENDERED_PAGE_COUNT}
          tapOnEdgeToItem={false}
          gap={16}
        />
      )}
    </View>
  );
}
