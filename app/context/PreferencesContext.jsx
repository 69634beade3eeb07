import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';

import { useServices } from './ServicesContext';

const STORAGE_KEY = 'preferences';

const DEFAULT_PREFERENCES = {
  language: 'system',
  isHapticsEnabled: true,
  /** Null until the user picks one; the region decides meanwhile. */
  paperSize: null,
  hasCutLines: false,
  hasSeenUnsupportedNotice: false,
};

const PreferencesContext = createContext(null);

export function PreferencesProvider({ children }) {
  const { keyValueStore, logger } = useServices();
  const [preferences, setPreferences] = useState(null);
  const latestPreferences = useRef(null);

  useEffect(() => {
    keyValueStore
      .read(STORAGE_KEY)
      .catch((error) => logger.warn('Reading the preferences failed', error))
      .then((stored) => {
        latestPreferences.current = { ...DEFAULT_PREFERENCES, ...stored };
        setPreferences(latestPreferences.current);
      });
  }, [keyValueStore, logger]);

  const updatePreferences = useCallback(
    async (changes) => {
      latestPreferences.current = { ...latestPreferences.current, ...changes };
      setPreferences(latestPreferences.current);
      try {
        await keyValueStore.write(STORAGE_KEY, latestPreferences.current);
        return true;
      } catch (error) {
        logger.warn('Writing the preferences failed', error);
        return false;
      }
    },
    [keyValueStore, logger],
  );

  const value = useMemo(
    () => ({ preferences, updatePreferences }),
    [preferences, updatePreferences],
  );
  return preferences && <PreferencesContext value={value}>{children}</PreferencesContext>;
}

/** `updatePreferences(changes)` applies at once, and resolves to whether the write succeeded. */
export function usePreferences() {
  return useContext(PreferencesContext);
}
