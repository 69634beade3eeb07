import { createContext, useContext, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from './ServicesContext';
import { useTranslation } from './TranslationContext';
import Toast from '../components/Toast';

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const { logger } = useServices();
  const { describeError } = useTranslation();
  const [toast, setToast] = useState(null);

  const value = useMemo(() => {
    function showToast(options) {
      AccessibilityInfo.announceForAccessibility(options.message);
      setToast((current) => ({ ...options, id: (current?.id ?? 0) + 1 }));
    }
    function showError(error) {
      logger.warn(`Showing error ${error.code}`, error);
      showToast({ message: describeError(error), isError: true });
    }
    return { showToast, showError };
  }, [describeError, logger]);

  return (
    <ToastContext value={value}>
      {children}
      {toast && <Toast key={toast.id} {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

/**
 * Returns `showToast({ message, action?: { label, onPress }, isError? })` and `showError(error)`,
 * which logs the error and shows the sentence for its code.
 */
export function useToast() {
  return useContext(ToastContext);
}
