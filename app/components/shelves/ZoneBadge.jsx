import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { selectZone } from '../../store/selectors';
import Badge from '../Badge';

/** Says whose shelves these are, and whether they are view only. Nothing for the user's own. */
export default function ZoneBadge({ zoneId }) {
  const { t } = useTranslation();
  const zone = selectZone(useSnapshot(), zoneId);
  if (!zone || zone.role === 'owner') return null;

  const parts = [
    zone.ownerName ?? t('shelves.shared'),
    zone.role === 'viewer' && t('shelves.viewOnly'),
  ];
  return <Badge label={parts.filter(Boolean).join(' · ')} />;
}
