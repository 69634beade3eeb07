import { useState } from 'react';

import { useCloudRequest } from './useCloudRequest';
import DriveInviteSheet from '../components/drive/DriveInviteSheet';
import ConfirmSheet from '../components/sheets/ConfirmSheet';
import MenuSheet from '../components/sheets/MenuSheet';
import ParticipantSheet from '../components/sync/ParticipantSheet';
import { ICONS_BY_ROLE, MEMBER_ROLES } from '../components/sync/roles';
import { useServices } from '../context/ServicesContext';
import { useOpenSheet } from '../context/SheetContext';
import { useTranslation } from '../context/TranslationContext';

/** The owner's changes to the household. `onChange` is called after each attempt at one. */
export function useSharingActions(onChange) {
  const { cloudStore } = useServices();
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const runRequest = useCloudRequest();
  const [isInviting, setIsInviting] = useState(false);
  const [busyParticipantId, setBusyParticipantId] = useState(null);

  async function presentSharingSheet(role) {
    setIsInviting(true);
    await runRequest(() => cloudStore.share({ role, title: t('sharing.shareTitle') }));
    setIsInviting(false);
    onChange();
  }

  function inviteParticipant() {
    if (cloudStore.provider === 'drive') return openSheet(DriveInviteSheet).then(onChange);
    return openSheet(MenuSheet, {
      title: t('sharing.inviteTitle'),
      subtitle: t('sharing.inviteSubtitle'),
      actions: MEMBER_ROLES.map((role) => ({
        icon: ICONS_BY_ROLE[role],
        title: t(`sharing.roles.${role}.title`),
        subtitle: t(`sharing.roles.${role}.description`),
        hasChevron: true,
        onPress: () => presentSharingSheet(role),
      })),
    });
  }

  async function updateParticipant(participantId, request) {
    setBusyParticipantId(participantId);
    await runRequest(request);
    setBusyParticipantId(null);
    onChange();
  }

  async function removeParticipant(participantId, name) {
    const isConfirmed = await openSheet(ConfirmSheet, {
      title: t('sharing.remove.title', { name }),
      message: t('sharing.remove.message'),
      confirmLabel: t('sharing.remove.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await updateParticipant(participantId, () => cloudStore.removeParticipant({ participantId }));
  }

  async function manageParticipant({ id: participantId, name, role: currentRole }) {
    const choice = await openSheet(ParticipantSheet, { name, role: currentRole });
    if (choice?.isRemoval) {
      await removeParticipant(participantId, name);
    } else if (choice && choice.role !== currentRole) {
      const request = { participantId, role: choice.role };
      await updateParticipant(participantId, () => cloudStore.setParticipantRole(request));
    }
  }

  return { isInviting, busyParticipantId, inviteParticipant, manageParticipant };
}
