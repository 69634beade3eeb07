import { useRef } from 'react';

import { useIncomingUrls } from './useIncomingUrls';
import DriveJoinSheet from '../components/drive/DriveJoinSheet';
import MessageSheet from '../components/sheets/MessageSheet';
import { useServices } from '../context/ServicesContext';
import { useOpenSheet } from '../context/SheetContext';
import { useTranslation } from '../context/TranslationContext';
import { isInviteUrl } from '../sync/drive/inviteLinks';

/** Offers to join the household of a Drive invitation link, on cold and warm start. */
export function useInviteLinks() {
  const { cloudStore } = useServices();
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const isSheetOpen = useRef(false);

  function openInvitation(inviteUrl) {
    if (cloudStore.provider === 'drive') return openSheet(DriveJoinSheet, { inviteUrl });
    return openSheet(MessageSheet, {
      title: t('drive.otherPlatform.title'),
      message: t('drive.otherPlatform.message'),
    });
  }

  useIncomingUrls(async (url) => {
    if (!isInviteUrl(url) || isSheetOpen.current) return;
    isSheetOpen.current = true;
    await openInvitation(url);
    isSheetOpen.current = false;
  });
}
