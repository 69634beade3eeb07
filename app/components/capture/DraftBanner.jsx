import { useNavigation } from '@react-navigation/native';

import { useDraft } from '../../context/DraftContext';
import { useTranslation } from '../../context/TranslationContext';
import { useDraftActions } from '../../hooks/useDraftActions';
import Banner from '../Banner';
import Button from '../Button';

/** Offers to resume or discard the bin's draft. It renders nothing without one. */
export default function DraftBanner({ binId }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { photos, edits } = useDraft(binId);
  const { discardDraft } = useDraftActions(binId);
  if (photos.length + edits.length === 0) return null;

  return (
    <Banner
      icon="time-outline"
      title={
        photos.length > 0 ? t('draft.photosTitle', { count: photos.length }) : t('draft.editsTitle')
      }
      message={t('draft.message')}
    >
      <Button
        isCompact
        variant="outline"
        label={t('draft.resume')}
        onPress={() => navigation.navigate('Review', { binId })}
      />
      <Button isCompact variant="secondary" label={t('draft.discard')} onPress={discardDraft} />
    </Banner>
  );
}
