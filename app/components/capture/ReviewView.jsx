import { View } from 'react-native';

import RecognitionBanner from './RecognitionBanner';
import RecognitionProgress from './RecognitionProgress';
import ReviewBadge, { hasReviewBadge } from './ReviewBadge';
import ReviewPhotos from './ReviewPhotos';
import styles from './ReviewView.styles';
import { useDraft } from '../../context/DraftContext';
import { useLayout } from '../../context/LayoutContext';
import { useTranslation } from '../../context/TranslationContext';
import { useRecognitionNotice } from '../../hooks/useRecognitionNotice';
import { isRowIncluded, useReviewActions } from '../../hooks/useReviewActions';
import { useReviewEditor } from '../../hooks/useReviewEditor';
import BinChip from '../bins/BinChip';
import Button from '../Button';
import ItemEditor from '../items/ItemEditor';
import NavigationHeader from '../NavigationHeader';
import SectionHeader from '../SectionHeader';

export default function ReviewView({ bin }) {
  const { t } = useTranslation();
  const { photos } = useDraft(bin.id);
  // The upper half is too short for the photos, so ReviewAside shows them on the lower one.
  const isTabletop = useLayout().kind === 'tabletop';
  const editor = useReviewEditor(bin);
  const notice = useRecognitionNotice(photos);
  const { saveReview, cancelReview } = useReviewActions(bin, editor);

  const recognizedPhotoCount = photos.filter((photo) => photo.items.length > 0).length;
  const isRecognizing = photos.some((photo) => photo.status === 'pending');
  const itemCount = editor.rows.filter(isRowIncluded).length + Number(editor.hasPendingName);

  function getSaveLabel() {
    if (itemCount > 0) return t('review.saveItems', { count: itemCount });
    return photos.length > 0 ? t('review.savePhotos', { count: photos.length }) : t('common.save');
  }

  const header = (
    <NavigationHeader
      title={t('review.title')}
      left={<Button isCompact variant="plain" label={t('common.cancel')} onPress={cancelReview} />}
      right={
        <View style={styles.chip}>
          <BinChip bin={bin} />
        </View>
      }
    />
  );
  const listHeader = (
    <>
      <View style={styles.summary}>
        {!isTabletop && <ReviewPhotos binId={bin.id} photos={photos} />}
        <RecognitionProgress photos={photos} />
        {notice && <RecognitionBanner binId={bin.id} notice={notice} photoCount={photos.length} />}
      </View>
      <SectionHeader
        title={
          recognizedPhotoCount > 0
            ? t('review.foundIn', { count: recognizedPhotoCount })
            : t('review.contents')
        }
      />
    </>
  );

  return (
    <ItemEditor
      editor={editor}
      header={header}
      listHeader={listHeader}
      // The keyboard would cover a notice, and the rows that are about to arrive.
      autoFocus={editor.rows.length === 0 && !notice && !isRecognizing}
      renderBadge={(row) => hasReviewBadge(row) && <ReviewBadge row={row} />}
      footer={<Button label={getSaveLabel()} onPress={saveReview} />}
    />
  );
}
