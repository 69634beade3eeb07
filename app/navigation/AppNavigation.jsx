import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import SheetHost from '../components/sheets/SheetHost';
import { useSnapshot } from '../context/InventoryContext';
import { useServices } from '../context/ServicesContext';
import { SheetProvider } from '../context/SheetContext';
import { ToastProvider } from '../context/ToastContext';
import DatabaseErrorScreen from '../screens/DatabaseErrorScreen';
import { colors } from '../theme';
import BackgroundTasks from './BackgroundTasks';
import RootStack from './RootStack';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background },
};

export default function AppNavigation() {
  const { splashScreen } = useServices();
  const { status } = useSnapshot();
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  if (status === 'failed') return <DatabaseErrorScreen />;
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={() => setIsNavigationReady(true)}
    >
      <SheetProvider>
        <ToastProvider>
          <SheetHost>
            <RootStack />
          </SheetHost>
          {isNavigationReady && status === 'ready' && <BackgroundTasks />}
        </ToastProvider>
      </SheetProvider>
    </NavigationContainer>
  );
}
