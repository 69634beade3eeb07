import { useNavigation } from '@react-navigation/native';

import SharedZoneRow from './SharedZoneRow';
import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { useParticipants } from '../../hooks/useParticipants';
import { useShelfCreation } from '../../hooks/useShelfCreation';
import { useSyncDescription } from '../../hooks/useSyncDescription';
import { selectIsMemberOnly } from '../../store/selectors';
import { OWN_ZONE_ID } from '../../utils/records/recordTypes';
import Card from '../Card';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';

function SharingRow({ onPress }) {
  const { t } = useTranslation();
  const { participants } = useParticipants();
  const count = participants?.length ?? 0;
  return (
    <ListRow
      hasChevron
      icon="people-outline"
      title={t('sharing.title')}
      value={count > 0 ? t('household.personCount', { count }) : null}
      onPress={onPress}
    />
  );
}

export default function HouseholdSection() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const syncDescription = useSyncDescription();
  const addShelf = useShelfCreation();
  const isMemberOnly = selectIsMemberOnly(snapshot);
  const sharedZones = snapshot.zones.filter(({ id }) => id !== OWN_ZONE_ID);

  return (
    <>
      <SectionHeader title={t('household.title')} />
      <Card>
        {!isMemberOnly && <SharingRow onPress={() => navigation.navigate('Sharing')} />}
        {sharedZones.map((zone) => (
          <SharedZoneRow key={zone.id} zone={zone} />
        ))}
        <ListRow
          hasChevron
          icon={syncDescription.icon}
          title={t('sync.title')}
          value={syncDescription.label}
          onPress={() => navigation.navigate('Sync')}
        />
        {isMemberOnly && (
          <ListRow
            hasChevron
            icon="add-circle-outline"
            title={t('household.startOwn')}
            onPress={() => addShelf({ zoneId: OWN_ZONE_ID })}
          />
        )}
      </Card>
    </>
  );
}
