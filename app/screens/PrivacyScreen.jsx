import NavigationHeader from '../components/NavigationHeader';
import Screen from '../components/Screen';
import PrivacyTopics from '../components/settings/PrivacyTopics';
import { useTranslation } from '../context/TranslationContext';

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen isScrollable header={<NavigationHeader title={t('privacy.title')} />}>
      <PrivacyTopics />
    </Screen>
  );
}
