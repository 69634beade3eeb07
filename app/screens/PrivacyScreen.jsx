import Card from '../components/Card';
import ListRow from '../components/ListRow';
import NavigationHeader from '../components/NavigationHeader';
import Screen from '../components/Screen';
import { useServices } from '../context/ServicesContext';
import { useTranslation } from '../context/TranslationContext';

export default function PrivacyScreen() {
  const { t } = useTranslation();
  const { provider } = useServices().cloudStore;

  const topics = [
    { icon: 'eye-off-outline', key: 'tracking' },
    { icon: 'cloud-outline', key: provider },
    { icon: 'camera-outline', key: `${provider}Camera` },
    { icon: 'mic-outline', key: 'voice' },
    { icon: 'search-outline', key: 'search' },
    { icon: 'card-outline', key: 'purchase' },
  ];

  return (
    <Screen isScrollable header={<NavigationHeader title={t('privacy.title')} />}>
      <Card>
        {topics.map(({ icon, key }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`privacy.${key}.title`)}
            subtitle={t(`privacy.${key}.message`)}
          />
        ))}
      </Card>
    </Screen>
  );
}
