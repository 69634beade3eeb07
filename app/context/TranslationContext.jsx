import { createContext, useContext, useMemo, useState } from 'react';

import { usePreferences } from './PreferencesContext';
import { useServices } from './ServicesContext';
import { useForegroundEffect } from '../hooks/useAppState';
import { createTranslator } from '../locales/createTranslator';
import { resolveLocale } from '../utils/locale/resolveLocale';

const TranslationContext = createContext(null);

export function TranslationProvider({ children }) {
  const { localization, clock } = useServices();
  const { preferences } = usePreferences();
  const [deviceLocales, setDeviceLocales] = useState(localization.getLocales);

  // Android keeps the app running when the system language changes.
  useForegroundEffect(() => setDeviceLocales(localization.getLocales()));

  const { language, languageTag } = resolveLocale(preferences.language, deviceLocales);
  const translator = useMemo(
    () => createTranslator({ language, languageTag, clock }),
    [language, languageTag, clock],
  );
  return <TranslationContext value={translator}>{children}</TranslationContext>;
}

/** Returns the Translator of the app's language (see locales/createTranslator.js). */
export function useTranslation() {
  return useContext(TranslationContext);
}
