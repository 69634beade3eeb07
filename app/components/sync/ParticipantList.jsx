import { ActivityIndicator } from 'react-native';

import Avatar from './Avatar';
import { useTranslation } from '../../context/TranslationContext';
import { colors } from '../../theme';
import Card from '../Card';
import ListRow from '../ListRow';

/** `onSelect` receives the Participant with the `name` that its row shows. */
export default function ParticipantList({ participants, busyParticipantId, onSelect }) {
  const { t } = useTranslation();

  function renderRow(participant) {
    const { id, role, status } = participant;
    const name = participant.name ?? t('sharing.unnamedPerson');
    const roleText = t(`sharing.roles.${role}.title`);
    const isBusy = id === busyParticipantId;
    return (
      <ListRow
        key={id}
        leading={<Avatar name={participant.name} isPending={status === 'invited'} />}
        title={name}
        subtitle={status ? `${roleText} · ${t(`sharing.statuses.${status}`)}` : roleText}
        trailing={isBusy && <ActivityIndicator color={colors.accent} />}
        hasChevron={!isBusy}
        onPress={() => onSelect({ ...participant, name })}
      />
    );
  }

  return (
    <Card>
      <ListRow leading={<Avatar />} title={t('sharing.you')} subtitle={t('sharing.owner')} />
      {participants.map(renderRow)}
    </Card>
  );
}
