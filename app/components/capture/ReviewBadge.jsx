import { useTranslation } from '../../context/TranslationContext';
import Badge from '../Badge';

export function hasReviewBadge(row) {
  return Boolean(row.id) || row.isUncertain || row.seenIn > 1;
}

/** Says where a ReviewRow comes from. */
export default function ReviewBadge({ row }) {
  const { t } = useTranslation();
  return (
    <>
      {row.seenIn > 1 && <Badge label={t('review.seenIn', { count: row.seenIn })} />}
      {row.isUncertain && <Badge isMuted label={t('review.uncertain')} />}
      {Boolean(row.id) && <Badge isMuted label={t('review.alreadySaved')} />}
    </>
  );
}
