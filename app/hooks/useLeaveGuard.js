import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDiscardPrompt } from './useDiscardPrompt';

/**
 * Asks before the screen is left, by any route, while `hasUnsavedChanges`. Returns `leaveScreen`,
 * which goes back without asking, for use after a save.
 */
export function useLeaveGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardPrompt();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeaveAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function leaveScreen() {
    isLeaveAllowed.current = true;
    navigation.goBack();
  };
}
