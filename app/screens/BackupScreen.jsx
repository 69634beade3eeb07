import styles from './BackupScreen.styles';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import Card from '../components/Card';
import BackupCard from '../components/data/BackupCard';
import ListRow from '../components/ListRow';
import LoadingState from '../components/LoadingState';
import NavigationHeader from '../components/NavigationHeader';
import Screen from '../components/Screen';
import SectionHeader from '../components/SectionHeader';
import { useSnapshot } from '../context/InventoryContext';
import { useTranslation } from '../context/TranslationContext';
import { useBackupRestore } from '../hooks/useBackupRestore';
import { useCsvImport } from '../hooks/useCsvImport';
import { useInventoryExport } from '../hooks/useInventoryExport';
import { selectWritableZones } from '../store/selectors';

export default function BackupScreen() {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const { shareBackup, shareCsv } = useInventoryExport();
  const startRestore = useBackupRestore();
  const startImport = useCsvImport();
  const canEdit = selectWritableZones(snapshot).length > 0;
  const hasInventory = snapshot.locations.length > 0;
  const header = <NavigationHeader title={t(canEdit ? 'backup.title' : 'backup.viewerTitle')} />;

  if (snapshot.status === 'loading') {
    return (
      <Screen header={header}>
        <LoadingState />
      </Screen>
    );
  }

  return (
    <Screen isScrollable header={header}>
      {hasInventory ? (
        <BackupCard onBackUp={shareBackup} />
      ) : (
        <Banner
          icon="archive-outline"
          title={t('backup.empty.title')}
          message={canEdit && t('backup.empty.message')}
          style={styles.block}
        />
      )}
      {canEdit && (
        <Card style={styles.block}>
          <ListRow
            icon="time-outline"
            title={t('restore.start')}
            subtitle={t('restore.startHint')}
            onPress={startRestore}
          />
        </Card>
      )}
      {(hasInventory || canEdit) && (
        <>
          <SectionHeader title={t('backup.spreadsheets')} />
          <Card>
            {hasInventory && (
              <ListRow
                icon="grid-outline"
                title={t('csvExport.start')}
                subtitle={t('csvExport.startHint')}
                onPress={shareCsv}
              />
            )}
            {canEdit && (
              <ListRow
                icon="download-outline"
                title={t('csvImport.start')}
                subtitle={t('csvImport.startHint')}
                onPress={startImport}
              />
            )}
          </Card>
        </>
      )}
      {canEdit && (
        <AppText variant="secondary" color="secondaryText" style={styles.footnote}>
          {t('csvImport.footnote')}
        </AppText>
      )}
    </Screen>
  );
}
