import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import styles from './App.styles';
import { DraftProvider } from './context/DraftContext';
import { EntitlementProvider } from './context/EntitlementContext';
import { InventoryProvider } from './context/InventoryContext';
import { LayoutProvider } from './context/LayoutContext';
import { PreferencesProvider } from './context/PreferencesContext';
import { ServicesContext } from './context/ServicesContext';
import { SyncProvider } from './context/SyncContext';
import { TranslationProvider } from './context/TranslationContext';
import { useAppFonts } from './hooks/useAppFonts';
import AppNavigation from './navigation/AppNavigation';

/** @param {{services: object}} props See services/createNativeServices.js. */
export default function App({ services }) {
  const areFontsSettled = useAppFonts();

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <InventoryProvider>
              <PreferencesProvider>
                <TranslationProvider>
                  <EntitlementProvider>
                    <SyncProvider>
                      <DraftProvider>
                        <LayoutProvider>{areFontsSettled && <AppNavigation />}</LayoutProvider>
                      </DraftProvider>
                    </SyncProvider>
                  </EntitlementProvider>
                </TranslationProvider>
              </PreferencesProvider>
            </InventoryProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
