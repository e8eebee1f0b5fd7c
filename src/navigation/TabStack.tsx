import { useIsFocused, type RouteProp } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode } from 'react';
import { View } from 'react-native';
import { HIDDEN_FROM_KEYBOARD } from '../components/ui/keyboardAccess';
import { layout } from '../components/ui/layout';
import { PageNotice } from '../components/ui/Page';
import { EditCardScreen } from '../screens/card/EditCardScreen';
import { TodayScreen } from '../screens/card/TodayScreen';
import { ChainEditorScreen } from '../screens/chains/ChainEditorScreen';
import { ChainListScreen } from '../screens/chains/ChainListScreen';
import { DayDetailScreen } from '../screens/history/DayDetailScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { NoticeBanner } from '../screens/overlays/NoticeBanner';
import { ReportPreviewScreen } from '../screens/reports/ReportPreviewScreen';
import { ReportReviewScreen } from '../screens/reports/ReportReviewScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { ItemsScreen } from '../screens/settings/ItemsScreen';
import { LockSetupScreen } from '../screens/settings/LockSetupScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useStartupStore } from '../store/startupStore';
import type { StackRoutes, TabName, TabRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();
const OPTIONS = { headerShown: false };

const FIRST_SCREENS: Record<TabName, keyof StackRoutes> = {
  Today: 'TodayCard',
  History: 'DayList',
  Chains: 'ChainList',
  Reports: 'ReportSummary',
  Settings: 'SettingsList',
};

function NoticeWhileInView() {
  return useIsFocused() && <NoticeBanner />;
}
const NOTICE = <NoticeWhileInView />;

function OnceOpen({ children }: { children: ReactNode }) {
  const isOpen = useStartupStore((state) => state.phase === 'ready');
  return isOpen && children;
}
const screenLayout = ({ children }: { children: ReactNode }) => <OnceOpen>{children}</OnceOpen>;

interface Props {
  route: RouteProp<TabRoutes>;
}

/** Every tab can open every screen, so Back always returns to where the user came from. */
export function TabStack({ route }: Props) {
  // In the browser, the navigator leaves the other tabs behind the open one, where Tab would reach them.
  const isFocused = useIsFocused();
  return (
    <View style={[layout.fill, !isFocused && HIDDEN_FROM_KEYBOARD]}>
      <PageNotice value={NOTICE}>
        <Stack.Navigator
          initialRouteName={FIRST_SCREENS[route.name]}
          screenOptions={OPTIONS}
          screenLayout={screenLayout}
        >
          <Stack.Screen name="TodayCard" getComponent={() => TodayScreen} />
          <Stack.Screen name="EditCard" getComponent={() => EditCardScreen} />
          <Stack.Screen name="DayList" getComponent={() => HistoryScreen} />
          <Stack.Screen name="DayDetail" getComponent={() => DayDetailScreen} />
          <Stack.Screen name="ChainList" getComponent={() => ChainListScreen} />
          <Stack.Screen name="ChainEditor" getComponent={() => ChainEditorScreen} />
          <Stack.Screen name="ReportSummary" getComponent={() => ReportsScreen} />
          <Stack.Screen name="ReportReview" getComponent={() => ReportReviewScreen} />
          <Stack.Screen name="ReportPreview" getComponent={() => ReportPreviewScreen} />
          <Stack.Screen name="SettingsList" getComponent={() => SettingsScreen} />
          <Stack.Screen name="Items" getComponent={() => ItemsScreen} />
          <Stack.Screen name="LockSetup" getComponent={() => LockSetupScreen} />
        </Stack.Navigator>
      </PageNotice>
    </View>
  );
}
