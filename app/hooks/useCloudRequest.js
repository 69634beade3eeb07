import { useToast } from '../context/ToastContext';

/**
 * Returns `runRequest(request)`, which awaits `request()` and resolves to whether it succeeded. It
 * shows the message of a failure, except that the user dismissed a system dialog.
 */
export function useCloudRequest() {
  const { showError } = useToast();

  return async function runRequest(request) {
    try {
      await request();
      return true;
    } catch (error) {
      if (error.code !== 'CANCELLED') showError(error);
      return false;
    }
  };
}
