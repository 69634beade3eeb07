import { useServices } from '../../context/ServicesContext';
import { useTranslation } from '../../context/TranslationContext';
import Card from '../Card';
import ListRow from '../ListRow';

export default function PrivacyTopics() {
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
  );
}
