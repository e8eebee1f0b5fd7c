import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { memo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '../components/ui/Icon';
import { TabSymbol } from '../components/ui/TabSymbol';
import { colors } from '../lib/theme';
import { withdrawProblem } from '../store/noticeStore';
import { recordScreen } from '../store/telemetryEvents';
import type { ScreenName } from '../types/telemetry';
import { usePlaceStore } from './placeStore';
import { TAB_NAMES, type TabName, type TabRoutes } from './routes';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator<TabRoutes>();
const TAB_BAR_HEIGHT = 56;
/** Or the bar "slides in" from where it already is, redrawn in every frame of the launch. */
const SHOWN_AT_ONCE = { show: { animation: 'timing', config: { duration: 0 } } } as const;

const ICONS: Record<TabName, IconName> = {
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
  firstTab: TabName;
  onTab: (tab: TabName) => void;
}

export const DiaryTabs = memo(function DiaryTabs({ firstTab, onTab }: Props) {
  const [{ place }] = useState(usePlaceStore.getState);
  const container = useNavigationContainerRef();
  const { bottom } = useSafeAreaInsets();
  // The name alone: a route's parameters hold dates and ids.
  const noteScreen = () => recordScreen(container.getCurrentRoute()?.name as ScreenName);

  // By hand, because popToTopOnBlur misses a stack that was restored after the lock.
  function leave(tab: TabName) {
    const stack = container.getRootState()?.routes.find((route) => route.name === tab)?.state;
    // A chain is often written with a look at History in between, so its editor stays open.
    if (stack?.index && tab !== 'Chains')
      container.dispatch({ ...StackActions.popToTop(), target: stack.key });
  }

  return (
    <NavigationContainer
      ref={container}
      theme={THEME}
      documentTitle={{ enabled: false }}
      initialState={place}
      onReady={noteScreen}
      onStateChange={(state) => {
        usePlaceStore.getState().moveTo(state);
        withdrawProblem();
        noteScreen();
      }}
    >
      <Tabs.Navigator
        initialRouteName={firstTab}
        screenListeners={({ route }) => ({
          focus: () => onTab(route.name),
          blur: () => leave(route.name),
        })}
        screenOptions={({ route: { name } }) => ({
          headerShown: false,
          tabBarAccessibilityLabel: name,
          tabBarInactiveTintColor: colors.faint,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: { fontSize: 11, fontWeight: '600' },
          tabBarAllowFontScaling: false,
          tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
          tabBarVisibilityAnimationConfig: SHOWN_AT_ONCE,
          tabBarIcon: ({ focused }) => <TabSymbol icon={ICONS[name]} isOpen={focused} />,
        })}
      >
        {TAB_NAMES.map((name) => (
          <Tabs.Screen key={name} name={name} component={TabStack} />
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
});
