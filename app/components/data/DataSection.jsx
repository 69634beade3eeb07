import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useInventoryStore, useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { listDeletedRecords } from '../../store/deletedEntries';
import { selectWritableZones } from '../../store/selectors';
import Card from '../Card';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';

/** "Your data" in Settings. `children` are further rows of its card. */
export default function DataSection({ children }) {
  const navigation = useNavigation();
  const { t, formatNumber } = useTranslation();
  const { reader } = useInventoryStore();
  const snapshot = useSnapshot();
  const deletedCount = useMemo(
    () => listDeletedRecords({ reader, snapshot }).length,
    [reader, snapshot],
  );
  const canEdit = selectWritableZones(snapshot).length > 0;

  return (
    <>
      <SectionHeader title={t('dataSection.title')} />
      <Card>
        <ListRow
          hasChevron
          icon="archive-outline"
          title={t(canEdit ? 'backup.title' : 'backup.viewerTitle')}
          onPress={() => navigation.navigate('Backup')}
        />
        {(canEdit || deletedCount > 0) && (
          <ListRow
            hasChevron
            icon="trash-outline"
            title={t('recentlyDeleted.title')}
            value={deletedCount > 0 && formatNumber(deletedCount)}
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
        )}
        {children}
      </Card>
    </>
  );
}
