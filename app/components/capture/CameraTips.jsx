import { useTranslation } from '../../context/TranslationContext';
import Card from '../Card';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';

/** One row for each key of `iconsByKey`, with the locale string `<scope>.<key>`. */
export default function CameraTips({ scope, iconsByKey }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('capture.tipsTitle')} />
      <Card>
        {Object.entries(iconsByKey).map(([key, icon]) => (
          <ListRow key={key} icon={icon} title={t(`${scope}.${key}`)} />
        ))}
      </Card>
    </>
  );
}
