import { View } from 'react-native';

import styles from './SharingScreen.styles';
import Banner from '../components/Banner';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import LoadingState from '../components/LoadingState';
import NavigationHeader from '../components/NavigationHeader';
import Screen from '../components/Screen';
import SectionHeader from '../components/SectionHeader';
import Footnote from '../components/sync/Footnote';
import HouseholdDrawing from '../components/sync/HouseholdDrawing';
import ParticipantList from '../components/sync/ParticipantList';
import { useServices } from '../context/ServicesContext';
import { useTranslation } from '../context/TranslationContext';
import { useParticipants } from '../hooks/useParticipants';
import { useSharingActions } from '../hooks/useSharingActions';

export default function SharingScreen({ navigation }) {
  const { t, describeError } = useTranslation();
  const { provider } = useServices().cloudStore;
  const { canShare, participants, error, reloadParticipants } = useParticipants();
  const { isInviting, busyParticipantId, inviteParticipant, manageParticipant } =
    useSharingActions(reloadParticipants);

  const header = <NavigationHeader title={t('sharing.title')} />;
  const platformNote = (
    <Footnote icon="information-circle-outline" text={t(`sharing.platformNote.${provider}`)} />
  );
  const inviteButton = (
    <Button
      icon="person-add-outline"
      label={t('sharing.invite')}
      isLoading={isInviting}
      onPress={inviteParticipant}
    />
  );

  const renderEmptyState = ({ title, message, button }) => (
    <Screen header={header} footer={button}>
      <EmptyState drawing={<HouseholdDrawing />} title={title} message={message}>
        {platformNote}
      </EmptyState>
    </Screen>
  );

  if (!canShare) {
    return renderEmptyState({
      title: t('sharing.syncOff.title'),
      message: t('sharing.syncOff.message', { cloud: t(`sync.providers.${provider}`) }),
      button: (
        <Button label={t('sharing.syncOff.action')} onPress={() => navigation.navigate('Sync')} />
      ),
    });
  }
  if (!participants && error) {
    return renderEmptyState({
      title: t('sharing.loadFailed'),
      message: describeError(error),
      button: <Button label={t('common.tryAgain')} onPress={reloadParticipants} />,
    });
  }
  if (!participants) {
    return (
      <Screen header={header}>
        <LoadingState />
      </Screen>
    );
  }
  if (participants.length === 0) {
    return renderEmptyState({
      title: t('sharing.empty.title'),
      message: t('sharing.empty.message'),
      button: inviteButton,
    });
  }

  return (
    <Screen isScrollable header={header} footer={inviteButton}>
      {error && (
        <Banner icon="cloud-offline-outline" message={describeError(error)} style={styles.banner} />
      )}
      <SectionHeader title={t('sharing.listTitle')} />
      <ParticipantList
        participants={participants}
        busyParticipantId={busyParticipantId}
        onSelect={manageParticipant}
      />
      <View style={styles.notes}>
        <Footnote icon="albums-outline" text={t('sharing.scopeNote')} />
        {platformNote}
      </View>
    </Screen>
  );
}
