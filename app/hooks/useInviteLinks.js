import { useEffect, useEffectEvent, useRef } from 'react';

import DriveJoinSheet from '../components/drive/DriveJoinSheet';
import MessageSheet from '../components/sheets/MessageSheet';
import { useServices } from '../context/ServicesContext';
import { useOpenSheet } from '../context/SheetContext';
import { useTranslation } from '../context/TranslationContext';
import { isInviteUrl } from '../sync/drive/inviteLinks';

/** Offers to join the household of a Drive invitation link, on cold and warm start. */
export function useInviteLinks() {
  const { cloudStore, linking, logger } = useServices();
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

  const handleUrl = useEffectEvent(async (url) => {
    if (!isInviteUrl(url) || isSheetOpen.current) return;
    isSheetOpen.current = true;
    await openInvitation(url);
    isSheetOpen.current = false;
  });

  useEffect(() => {
    linking.getInitialUrl().then(
      (url) => handleUrl(url),
      (error) => logger.warn('linking.getInitialUrl failed', error),
    );
    return linking.onUrl((url) => handleUrl(url));
  }, [linking, logger]);
}
