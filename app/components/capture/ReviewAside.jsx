import { useState } from 'react';

import ReviewPhotos from './ReviewPhotos';
import { useDraft } from '../../context/DraftContext';
import { useLayout } from '../../context/LayoutContext';
import PhotoGallery from '../photos/PhotoGallery';
import PhotoPicker from '../photos/PhotoPicker';
import Screen from '../Screen';

/** Review's second pane: the draft's photos to zoom into while typing, or else `fallback`. */
export default function ReviewAside({ binId, fallback }) {
  const { photos } = useDraft(binId);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const { kind } = useLayout();

  if (kind === 'tabletop')
    return (
      <Screen>
        <ReviewPhotos isGrid binId={binId} photos={photos} />
      </Screen>
    );
  if (photos.length === 0) return fallback;

  const index = Math.min(selectedIndex, photos.length - 1);
  const pagingProps = { photos, index, onIndexChange: setSelectedIndex };
  return (
    <Screen footer={photos.length > 1 && <PhotoPicker {...pagingProps} />}>
      <PhotoGallery {...pagingProps} />
    </Screen>
  );
}
