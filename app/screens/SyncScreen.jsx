import { View } from 'react-native';

import styles from './SyncScreen.styles';
import DriveConnectionCard from '../components/drive/DriveConnectionCard';
import NavigationHeader from '../components/NavigationHeader';
import Screen from '../components/Screen';
import Footnote from '../components/sync/Footnote';
import SyncActions from '../components/sync/SyncActions';
import SyncDetails from '../components/sync/SyncDetails';
import SyncStateCard from '../components/sync/SyncStateCard';
import { useServices } from '../context/ServicesContext';
import { useSyncStatus } from '../context/SyncContext';
import { useTranslation } from '../context/TranslationContext';

export default function SyncScreen() {
  const { t } = useTranslation();
  const { provider } = useServices().cloudStore;
  const { state } = useSyncStatus();

  return (
    <Screen
      isScrollable
      header={<NavigationHeader title={t('sync.title')} />}
      footer={<SyncActions />}
    >
      <View style={styles.content}>
        <SyncStateCard />
        {provider === 'drive' && <DriveConnectionCard />}
        {state !== 'signedOut' && <SyncDetails />}
        <Footnote
          icon="lock-closed-outline"
          text={t('sync.privacy', { cloud: t(`sync.providers.${provider}`) })}
        />
      </View>
    </Screen>
  );
}
