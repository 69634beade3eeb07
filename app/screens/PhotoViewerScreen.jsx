import { useIsFocused } from '@react-navigation/native';
import clamp from 'lodash/clamp';
import upperFirst from 'lodash/upperFirst';
import { useEffect, useState } from 'react';

import IconButton from '../components/IconButton';
import SplitPanes from '../components/layout/SplitPanes';
import NavigationHeader from '../components/NavigationHeader';
import PhotoGallery from '../components/photos/PhotoGallery';
import PhotoPicker from '../components/photos/PhotoPicker';
import Screen from '../components/Screen';
import SectionHeader from '../components/SectionHeader';
import { useLayout } from '../context/LayoutContext';
import { useTranslation } from '../context/TranslationContext';
import { useViewerPhotos } from '../hooks/useViewerPhotos';

/** Opens at the saved photo `photoId`, or among the draft's photos at `draftFileRef`. */
export default function PhotoViewerScreen({ navigation, route }) {
  const { binId, photoId, draftFileRef } = route.params;
  const { t, formatDateTime } = useTranslation();
  const { hasHinge } = useLayout();
  const isFocused = useIsFocused();
  const { photos, deletePhoto } = useViewerPhotos(binId, Boolean(draftFileRef));
  const [selectedIndex, setSelectedIndex] = useState(() =>
    photos.findIndex((photo) =>
      draftFileRef ? photo.fileRef === draftFileRef : photo.id === photoId,
    ),
  );

  const isEmpty = photos.length === 0;
  useEffect(() => {
    if (isEmpty && isFocused) navigation.goBack();
  }, [isEmpty, isFocused, navigation]);
  if (isEmpty) return <Screen />;

  const index = clamp(selectedIndex, 0, photos.length - 1);
  const photo = photos[index];
  const pagingProps = { photos, index, onIndexChange: setSelectedIndex };

  const header = (
    <NavigationHeader
      title={t('photos.counter', { position: index + 1, total: photos.length })}
      subtitle={upperFirst(formatDateTime(photo.takenAt))}
      left={<IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />}
      right={
        deletePhoto && (
          <IconButton
            icon="trash-outline"
            label={t('photos.delete')}
            onPress={() => deletePhoto(photo)}
          />
        )
      }
    />
  );
  const viewer = (
    <Screen
      header={header}
      footer={!hasHinge && photos.length > 1 && <PhotoPicker {...pagingProps} />}
    >
      <PhotoGallery {...pagingProps} />
    </Screen>
  );
  if (!hasHinge) return viewer;

  return (
    <SplitPanes
      primary={viewer}
      secondary={
        <Screen isScrollable>
          <SectionHeader title={t('common.photoCount', { count: photos.length })} />
          <PhotoPicker isGrid {...pagingProps} />
        </Screen>
      }
    />
  );
}
