import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import TabBar from './TabBar';
import FindScreen from '../screens/FindScreen';
import PeekScreen from '../screens/PeekScreen';
import SettingsScreen from '../screens/SettingsScreen';
import ShelvesScreen from '../screens/ShelvesScreen';

const Tabs = createBottomTabNavigator();

/** The tab bar takes the bottom inset, so the screens above it have none. */
function TabScreenLayout({ children }) {
  const insets = useSafeAreaInsets();
  return <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>{children}</SafeAreaInsetsContext>;
}

export default function MainTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScreenLayout>{children}</TabScreenLayout>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Peek" component={PeekScreen} />
      <Tabs.Screen name="Find" component={FindScreen} />
      <Tabs.Screen name="Shelves" component={ShelvesScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
