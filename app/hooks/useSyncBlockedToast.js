import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useSyncStatus } from '../context/SyncContext';
import { useToast } from '../context/ToastContext';
import { useTranslation } from '../context/TranslationContext';

/** The states that last until the user acts. */
const BLOCKED_STATES = ['accountChanged', 'zoneDeleted', 'storageFull', 'accessUnconfirmed'];

/** Points to the Sync screen, once a launch for each state, because most screens do not show it. */
export function useSyncBlockedToast() {
  const navigation = useNavigation();
  const { state } = useSyncStatus();
  const { showToast } = useToast();
  const { t } = useTranslation();
  const shownStates = useRef(new Set());

  const showStateOnce = useEffectEvent(() => {
    if (shownStates.current.has(state) || navigation.getCurrentRoute()?.name === 'Sync') return;
    shownStates.current.add(state);
    showToast({
      message: t(`sync.states.${state}.title`),
      isError: true,
      action: { label: t('sync.review'), onPress: () => navigation.navigate('Sync') },
    });
  });

  useEffect(() => {
    if (BLOCKED_STATES.includes(state)) showStateOnce();
  }, [state]);
}
