import { useRef, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useTranslation } from '../../context/TranslationContext';

/**
 * `runAction(action)` runs one action at a time and never rejects. `errorMessage` describes the
 * last failure; closing one of Google's screens is not one.
 */
export function useDriveAction() {
  const { logger } = useServices();
  const { describeError } = useTranslation();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);
  const isLocked = useRef(false);

  async function runAction(action) {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action();
    } catch (cause) {
      if (cause.code === 'CANCELLED') return;
      logger.warn(`A Drive action failed with ${cause.code}`, cause);
      setError(cause);
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { errorMessage: error && describeError(error), isRunning, runAction };
}
