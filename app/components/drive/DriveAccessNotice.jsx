import { View } from 'react-native';

import styles from './DriveAccessNotice.styles';
import DriveErrorBanner from './DriveErrorBanner';
import { useDriveAction } from './useDriveAction';
import { useSnapshot } from '../../context/InventoryContext';
import { useServices } from '../../context/ServicesContext';
import { useTranslation } from '../../context/TranslationContext';
import { selectZone } from '../../store/selectors';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import SharedZoneRow from '../sync/SharedZoneRow';

/** A shared zone that Drive no longer opens. The member picks its files again, or leaves. */
export default function DriveAccessNotice({ zoneId }) {
  const { t } = useTranslation();
  const { connection } = useServices().cloudStore;
  const zone = selectZone(useSnapshot(), zoneId);
  const { errorMessage, isRunning, runAction } = useDriveAction();
  if (!zone) return null;

  return (
    <Card style={styles.card}>
      <SharedZoneRow zone={zone} />
      <View style={styles.action}>
        <DriveErrorBanner message={errorMessage} />
        <Button
          label={t('drive.access.pick')}
          isLoading={isRunning}
          onPress={() => runAction(() => connection.confirmZoneAccess({ zoneId }))}
        />
        <AppText variant="secondary" color="secondaryText">
          {t('drive.access.message')}
        </AppText>
      </View>
    </Card>
  );
}
