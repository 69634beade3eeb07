import { useContext, useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useTranslation } from '../../context/TranslationContext';
import { useForegroundEffect } from '../../hooks/useAppState';
import { useHaptics } from '../../hooks/useHaptics';
import { SheetStateContext } from '../sheets/SheetStateContext';

/**
 * Runs one session, which ends when the calling sheet closes. After an `error`, `retry()` starts
 * another, and so does a return from Settings while NFC was off.
 *
 * @param {object} options
 * @param {(sessionOptions: object) => Promise} options.startSession Calls the nfc service.
 * @param {(result: *) => void} options.onSuccess
 * @param {() => void} options.onCancel Called when the user cancels the system's sheet.
 */
export function useNfcSession({ startSession, onSuccess, onCancel }) {
  const { logger } = useServices();
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const { isClosing } = useContext(SheetStateContext);
  const [error, setError] = useState(null);
  const isActive = !isClosing && error === null;

  const beginSession = useEffectEvent((signal) =>
    startSession({ signal, prompt: t('nfc.prompt'), failureMessage: t('nfc.systemFailure') }),
  );

  const handleResult = useEffectEvent((result) => {
    playHaptic('success');
    onSuccess(result);
  });

  const handleError = useEffectEvent((sessionError) => {
    if (sessionError.code === 'NFC_CANCELLED') {
      onCancel();
      return;
    }
    logger.warn(`The NFC session ended with ${sessionError.code}`, sessionError);
    playHaptic('error');
    setError(sessionError);
  });

  useEffect(() => {
    if (!isActive) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    beginSession(signal).then(
      (result) => {
        if (!signal.aborted) handleResult(result);
      },
      (sessionError) => {
        if (!signal.aborted) handleError(sessionError);
      },
    );
    return () => controller.abort();
  }, [isActive]);

  const retry = () => setError(null);
  useForegroundEffect(() => {
    if (error?.code === 'NFC_OFF') retry();
  });

  return { error, retry };
}
