import { useTranslation } from '../../context/TranslationContext';
import Badge from '../Badge';

export function hasReviewBadge(row) {
  return Boolean(row.id) || row.isUncertain || row.seenIn > 1;
}

/** Says where a ReviewRow comes from. */
export default function ReviewBadge({ row }) {
  const { t } = useTranslation();
  const savedLabel =
    row.quantity === row.savedQuantity
      ? t('review.alreadySaved')
      : t('review.savedQuantity', { count: row.savedQuantity });
  return (
    <>
      {row.seenIn > 1 && <Badge label={t('review.seenIn', { count: row.seenIn })} />}
      {row.isUncertain && <Badge isMuted label={t('review.uncertain')} />}
      {Boolean(row.id) && <Badge isMuted label={savedLabel} />}
    </>
  );
}
