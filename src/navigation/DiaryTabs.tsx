import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/ui/Icon';
import { colors } from '../lib/theme';
import { TodayScreen } from '../screens/card/TodayScreen';
import { useReportStore } from '../store/reportStore';
import { recordScreen } from '../store/usage';
import type { ScreenName } from '../types/telemetry';
import type { TabRoutes } from './routes';
import { ChainsStack, HistoryStack, ReportsStack, SettingsStack } from './TabStacks';

const Tabs = createBottomTabNavigator<TabRoutes>();
const TAB_BAR_HEIGHT = 56;

const ICONS: Record<keyof TabRoutes, IconName> = {
  Today: 'notebook-edit',
  History: 'calendar-month',
  Chains: 'link-box-variant',
  Reports: 'chart-box',
  Settings: 'cog',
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
        screenOptions={({ route: { name } }) => ({
          headerShown: false,
          popToTopOnBlur: name !== 'Chains',
          tabBarAccessibilityLabel: name,
          tabBarInactiveTintColor: colors.faint,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: { fontSize: 11, fontWeight: '600' },
          tabBarAllowFontScaling: false,
          tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
          tabBarIcon: ({ focused }) => (
            <Icon
              name={focused ? ICONS[name] : (`${ICONS[name]}-outline` as IconName)}
              color={focused ? 'accent' : 'faint'}
              size={24}
            />
          ),
        })}
      >
        <Tabs.Screen name="Today" component={TodayScreen} />
        <Tabs.Screen name="History" getComponent={() => HistoryStack} />
        <Tabs.Screen name="Chains" getComponent={() => ChainsStack} />
        <Tabs.Screen
          name="Reports"
          getComponent={() => ReportsStack}
          listeners={{ blur: () => useReportStore.getState().setOptions({ includeChains: false }) }}
        />
        <Tabs.Screen name="Settings" getComponent={() => SettingsStack} />
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
