import { useIsFocused, useNavigation } from '@react-navigation/native';

import CameraFrame from './CameraFrame';
import CameraHeader from './CameraHeader';
import CameraLayout from './CameraLayout';
import CaptureControls from './CaptureControls';
import FoundItems from './FoundItems';
import { useDraft, useDraftStore } from '../../context/DraftContext';
import { useOpenSheet } from '../../context/SheetContext';
import { useTranslation } from '../../context/TranslationContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useDraftActions } from '../../hooks/useDraftActions';
import { useStillCamera } from '../../hooks/useStillCamera';
import { MAX_PHOTOS_PER_CAPTURE } from '../../utils/records/limits';
import Button from '../Button';
import MenuSheet from '../sheets/MenuSheet';

function getNoticeKey(photoCount) {
  if (photoCount === 0) return 'capture.firstPhoto';
  return photoCount < MAX_PHOTOS_PER_CAPTURE ? 'capture.nextPhoto' : 'capture.lastPhoto';
}

export default function CaptureView({ bin }) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { t, language } = useTranslation();
  const draftStore = useDraftStore();
  const { photos } = useDraft(bin.id);
  const { removePhoto } = useDraftActions(bin.id);
  const camera = useStillCamera((uri) => draftStore.addPhoto(bin.id, uri, language));

  const showReview = () => navigation.replace('Review', { binId: bin.id });

  function discardAndClose() {
    draftStore.removeDraft(bin.id);
    navigation.goBack();
  }

  function closeCapture() {
    if (photos.length === 0) return navigation.goBack();
    return openSheet(MenuSheet, {
      title: t('capture.closeTitle', { count: photos.length }),
      actions: [
        {
          icon: 'time-outline',
          title: t('capture.keepDraft'),
          subtitle: t('capture.keepDraftHint'),
          onPress: navigation.goBack,
        },
        {
          icon: 'trash-outline',
          title: t('draft.discard'),
          isDanger: true,
          onPress: discardAndClose,
        },
      ],
    });
  }
  useAndroidBack(useIsFocused(), closeCapture);

  const reviewLabel = t(photos.length > 0 ? 'capture.reviewPhotos' : 'capture.typeItems');
  return (
    <CameraLayout
      header={
        <CameraHeader title={t('capture.title')} bin={bin} camera={camera} onClose={closeCapture} />
      }
      viewfinder={
        <CameraFrame
          camera={camera}
          notice={t(getNoticeKey(photos.length))}
          accessMessage={t('capture.accessMessage')}
        />
      }
      details={<FoundItems photos={photos} />}
      controls={
        camera.blockedReason ? (
          <Button variant="secondary" label={reviewLabel} onPress={showReview} />
        ) : (
          <CaptureControls
            camera={camera}
            photos={photos}
            onRemovePhoto={removePhoto}
            onDone={showReview}
          />
        )
      }
    />
  );
}
