import { createNativeStackNavigator } from '@react-navigation/native-stack';

import MainTabs from './MainTabs';
import TaskPane from '../components/layout/TaskPane';
import BackupScreen from '../screens/BackupScreen';
import BinScreen from '../screens/BinScreen';
import CaptureScreen from '../screens/CaptureScreen';
import EditItemsScreen from '../screens/EditItemsScreen';
import LabelsScreen from '../screens/LabelsScreen';
import PhotoViewerScreen from '../screens/PhotoViewerScreen';
import PrivacyScreen from '../screens/PrivacyScreen';
import ReadLabelScreen from '../screens/ReadLabelScreen';
import RecentlyDeletedScreen from '../screens/RecentlyDeletedScreen';
import ReorderScreen from '../screens/ReorderScreen';
import ReviewScreen from '../screens/ReviewScreen';
import SharingScreen from '../screens/SharingScreen';
import ShelfScreen from '../screens/ShelfScreen';
import SyncScreen from '../screens/SyncScreen';

const Stack = createNativeStackNavigator();

const FROM_BOTTOM = { animation: 'slide_from_bottom', gestureEnabled: false };

const renderTaskPane = ({ route, children }) => (
  <TaskPane routeName={route.name} binId={route.params?.binId}>
    {children}
  </TaskPane>
);

// No screen is a native modal, which would cover the sheets and toasts.
export default function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Shelf" component={ShelfScreen} />
      <Stack.Screen name="Bin" component={BinScreen} />
      <Stack.Screen name="Capture" component={CaptureScreen} options={FROM_BOTTOM} />
      <Stack.Screen name="ReadLabel" component={ReadLabelScreen} options={FROM_BOTTOM} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen name="Labels" component={LabelsScreen} />
      <Stack.Group screenLayout={renderTaskPane}>
        <Stack.Screen name="EditItems" component={EditItemsScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="Reorder" component={ReorderScreen} />
        <Stack.Screen name="Sharing" component={SharingScreen} />
        <Stack.Screen name="Sync" component={SyncScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
