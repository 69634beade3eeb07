import styles from './SettingsScreen.styles';
import AppText from '../components/AppText';
import Card from '../components/Card';
import DataSection from '../components/data/DataSection';
import SplitPanes from '../components/layout/SplitPanes';
import ListRow from '../components/ListRow';
import NavigationHeader from '../components/NavigationHeader';
import PurchaseCard from '../components/purchase/PurchaseCard';
import RestorePurchaseRow from '../components/purchase/RestorePurchaseRow';
import Screen from '../components/Screen';
import SectionHeader from '../components/SectionHeader';
import PreferencesSection from '../components/settings/PreferencesSection';
import PrivacyTopics from '../components/settings/PrivacyTopics';
import HouseholdSection from '../components/sync/HouseholdSection';
import TitleHeader from '../components/TitleHeader';
import { useSnapshot } from '../context/InventoryContext';
import { useServices } from '../context/ServicesContext';
import { useTranslation } from '../context/TranslationContext';
import { selectIsMemberOnly } from '../store/selectors';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const hasPurchase = !selectIsMemberOnly(useSnapshot());

  const settings = (
    <Screen isScrollable header={<TitleHeader title={t('tabs.Settings')} />}>
      {hasPurchase && <PurchaseCard />}
      <HouseholdSection />
      <PreferencesSection />
      <DataSection>{hasPurchase && <RestorePurchaseRow />}</DataSection>
      <SectionHeader title={t('settings.about')} />
      <Card>
        <ListRow
          hasChevron
          icon="lock-closed-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
      <AppText variant="secondary" color="secondaryText" style={styles.version}>
        {`Lidless ${appVersion}`}
      </AppText>
    </Screen>
  );
  const privacy = (
    <Screen isScrollable header={<NavigationHeader left={null} title={t('privacy.title')} />}>
      <PrivacyTopics />
    </Screen>
  );

  return <SplitPanes primary={settings} secondary={privacy} />;
}
