import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { EditCardScreen } from '../screens/card/EditCardScreen';
import { ChainEditorScreen } from '../screens/chains/ChainEditorScreen';
import { ChainListScreen } from '../screens/chains/ChainListScreen';
import { DayDetailScreen } from '../screens/history/DayDetailScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { ReportPreviewScreen } from '../screens/reports/ReportPreviewScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { ItemsScreen } from '../screens/settings/ItemsScreen';
import { LockSetupScreen } from '../screens/settings/LockSetupScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();
const OPTIONS = { headerShown: false };

export function HistoryStack() {
  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      <Stack.Screen name="DayList" component={HistoryScreen} />
      <Stack.Screen name="DayDetail" component={DayDetailScreen} />
      <Stack.Screen name="EditCard" component={EditCardScreen} />
    </Stack.Navigator>
  );
}

export function ChainsStack() {
  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      <Stack.Screen name="ChainList" component={ChainListScreen} />
      <Stack.Screen name="ChainEditor" component={ChainEditorScreen} />
    </Stack.Navigator>
  );
}

export function ReportsStack() {
  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      <Stack.Screen name="ReportSummary" component={ReportsScreen} />
      <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
      <Stack.Screen name="EditCard" component={EditCardScreen} />
    </Stack.Navigator>
  );
}

export function SettingsStack() {
  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      <Stack.Screen name="SettingsList" component={SettingsScreen} />
      <Stack.Screen name="Items" component={ItemsScreen} />
      <Stack.Screen name="LockSetup" component={LockSetupScreen} />
    </Stack.Navigator>
  );
}
