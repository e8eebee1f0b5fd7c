import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '../components/ui/Icon';
import { TabSymbol } from '../components/ui/TabSymbol';
import { colors } from '../lib/theme';
import { TodayScreen } from '../screens/card/TodayScreen';
import { useReportStore } from '../store/reportStore';
import { recordScreen } from '../store/usage';
import type { ScreenName } from '../types/telemetry';
import type { TabRoutes } from './routes';
import { TabScene } from './TabScene';
import { ChainsStack, HistoryStack, ReportsStack, SettingsStack } from './TabStacks';

const Tabs = createBottomTabNavigator<TabRoutes>();
const TAB_BAR_HEIGHT = 56;

const ICONS: Record<keyof TabRoutes, IconName> = {
  Today: 'edit',
  History: 'calendar',
  Chains: 'link',
  Reports: 'bar-chart-2',
  Settings: 'settings',
};

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.page,
    card: colors.card,
    border: colors.border,
    text: colors.text,
  },
};

interface Props {
  /** Where the user was before the lock took the tabs away. */
  readPlace: () => NavigationState | undefined;
  onMove: (state: NavigationState | undefined) => void;
}

export function DiaryTabs({ readPlace, onMove }: Props) {
  const [initialState] = useState(readPlace);
  const container = useNavigationContainerRef();
  const { bottom } = useSafeAreaInsets();
  // The name alone: a route's parameters hold dates and ids.
  const noteScreen = () => recordScreen(container.getCurrentRoute()?.name as ScreenName);

  // By hand, because popToTopOnBlur misses a stack that was restored after the lock.
  function leave(tab: keyof TabRoutes) {
    const stack = container.getRootState()?.routes.find((route) => route.name === tab)?.state;
    // A chain is often written with a look at History in between, so its editor stays open.
    if (stack?.index && tab !== 'Chains')
      container.dispatch({ ...StackActions.popToTop(), target: stack.key });
    if (tab === 'Reports') useReportStore.getState().setOptions({ includeChains: false });
  }

  return (
    <NavigationContainer
      ref={container}
      theme={THEME}
      documentTitle={{ enabled: false }}
      initialState={initialState}
      onReady={noteScreen}
      onStateChange={(state) => {
        onMove(state);
        noteScreen();
      }}
    >
      <Tabs.Navigator
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        screenListeners={({ route }) => ({ blur: () => leave(route.name) })}
        screenOptions={({ route: { name } }) => ({
          headerShown: false,

          tabBarAccessibilityLabel: name,
          tabBarInactiveTintColor: colors.faint,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: { fontSize: 11, fontWeight: '600' },
          tabBarAllowFontScaling: false,
          tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
          tabBarIcon: ({ focused }) => <TabSymbol icon={ICONS[name]} isOpen={focused} />,
        })}
      >
        <Tabs.Screen name="Today" component={TodayScreen} />
        <Tabs.Screen name="History" getComponent={() => HistoryStack} />
        <Tabs.Screen name="Chains" getComponent={() => ChainsStack} />
        <Tabs.Screen name="Reports" getComponent={() => ReportsStack} />
        <Tabs.Screen name="Settings" getComponent={() => SettingsStack} />
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
