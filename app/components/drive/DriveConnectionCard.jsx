import { View } from 'react-native';

import DriveAccessNotice from './DriveAccessNotice';
import styles from './DriveConnectionCard.styles';
import DriveErrorBanner from './DriveErrorBanner';
import DriveJoinSheet from './DriveJoinSheet';
import { useDriveAction } from './useDriveAction';
import { useDriveEmailAddress } from './useDriveEmailAddress';
import { useServices } from '../../context/ServicesContext';
import { useOpenSheet } from '../../context/SheetContext';
import { useSyncStatus } from '../../context/SyncContext';
import { useTranslation } from '../../context/TranslationContext';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';
import ConfirmSheet from '../sheets/ConfirmSheet';

/** The Sync screen's section on Android: the Google account, and joining a household. */
export default function DriveConnectionCard() {
  const { t } = useTranslation();
  const { connection } = useServices().cloudStore;
  const openSheet = useOpenSheet();
  const { pendingCount, unconfirmedZoneIds } = useSyncStatus();
  const { errorMessage, isRunning, runAction } = useDriveAction();
  const emailAddress = useDriveEmailAddress();

  async function confirmDisconnection() {
    const isConfirmed = await openSheet(ConfirmSheet, {
      title: t('drive.disconnect.title'),
      message: t('drive.disconnect.message', { count: pendingCount }),
      confirmLabel: t('drive.disconnect.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(connection.disconnect);
  }

  if (emailAddress === undefined) return null;

  const joinRow = (
    <ListRow
      hasChevron
      icon="people-outline"
      title={t('drive.join.title')}
      subtitle={t('drive.join.rowHint')}
      onPress={() => openSheet(DriveJoinSheet)}
    />
  );

  return (
    <View>
      <SectionHeader title={t('drive.title')} />
      {emailAddress ? (
        <View style={styles.content}>
          {unconfirmedZoneIds.map((zoneId) => (
            <DriveAccessNotice key={zoneId} zoneId={zoneId} />
          ))}
          <Card>
            <ListRow
              icon="person-circle-outline"
              title={t('drive.connected')}
              subtitle={emailAddress}
            />
            {joinRow}
            <ListRow
              isDanger
              icon="log-out-outline"
              title={t('drive.disconnect.confirm')}
              onPress={confirmDisconnection}
            />
          </Card>
          <DriveErrorBanner message={errorMessage} />
        </View>
      ) : (
        <View style={styles.content}>
          <Card>
            <ListRow
              icon="lock-closed-outline"
              title={t('drive.privacy.title')}
              subtitle={t('drive.privacy.message')}
            />
            <View style={styles.action}>
              <DriveErrorBanner message={errorMessage} />
              <Button
                label={t('drive.connect')}
                isLoading={isRunning}
                onPress={() => runAction(connection.connect)}
              />
            </View>
          </Card>
          <Card>{joinRow}</Card>
        </View>
      )}
    </View>
  );
}
