import ChoiceSheet from '../components/sheets/ChoiceSheet';
import { useOpenSheet } from '../context/SheetContext';
import { useTranslation } from '../context/TranslationContext';

/** Returns `chooseZone(title, zones)`. It resolves to a zone id, and asks only when there are several. */
export function useZoneChoice() {
  const openSheet = useOpenSheet();
  const { t } = useTranslation();

  function getZoneTitle({ role, ownerName }) {
    if (role === 'owner') return t('backup.ownZone');
    return ownerName ? t('backup.namedZone', { ownerName }) : t('backup.sharedZone');
  }

  return async function chooseZone(title, zones) {
    if (zones.length === 1) return zones[0].id;
    const options = zones.map((zone) => ({
      value: zone.id,
      title: getZoneTitle(zone),
      subtitle: t('common.binCount', { count: zone.binCount }),
    }));
    return openSheet(ChoiceSheet, { title, options });
  };
}
