import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/ui/CrashBoundary';
import { KeyboardRoot } from './src/components/ui/FormScroll';
import { OverlayHost } from './src/components/ui/Overlay';
import { paperTheme } from './src/components/ui/paperTheme';

import { useAppLifecycle } from './src/hooks/useAppLifecycle';
import { colors } from './src/lib/theme';
import { LockableDiary } from './src/navigation/LockableDiary';
import { DisclaimerScreen } from './src/screens/gate/DisclaimerScreen';
import {
  CrashScreen,
  OpenElsewhereScreen,
  StartupErrorScreen,
} from './src/screens/gate/TroubleScreens';
import { fetchLaterParts } from './src/screens/laterParts';
import { CrisisSheet } from './src/screens/overlays/CrisisSheet';
import { NoticeBanner } from './src/screens/overlays/NoticeBanner';
import { PrivacyCover } from './src/screens/overlays/PrivacyCover';
import { usePreferencesStore } from './src/store/preferencesStore';
import { useStartupStore } from './src/store/startupStore';

// With no metrics the provider would render its children in a second, blocking pass.
const UNMEASURED = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function CurrentScreen() {
  const phase = useStartupStore((state) => state.phase);
  const hasCrashed = useStartupStore((state) => state.hasCrashed);
  const noteCrash = useStartupStore((state) => state.noteCrash);
  const hasAccepted = usePreferencesStore((state) => state.disclaimerAcceptedAt !== null);

  if (hasCrashed) return <CrashScreen />;

  if (phase === 'openElsewhere') return <OpenElsewhereScreen />;
  if (phase === 'failed') return <StartupErrorScreen />;

  // The empty tabs are built out of sight while the database opens, so the two waits overlap.
  const isOpening = phase !== 'ready';
  return (
    <View
      collapsable={false}
      style={[styles.app, isOpening && styles.unseen]}
      aria-hidden={isOpening}
    >
      <CrashBoundary onCrash={noteCrash}>
        {isOpening || hasAccepted ? <LockableDiary /> : <DisclaimerScreen />}
      </CrashBoundary>
    </View>
  );
}

/** What can wait until the first screen is up. */
function AfterLaunch() {
  const hasLaunched = useDeferredValue(
    useStartupStore((state) => state.phase !== 'opening'),
    false,
  );
  useEffect(() => {
    if (hasLaunched) void fetchLaterParts();
  }, [hasLaunched]);
  return hasLaunched && <CrisisSheet />;
}

export function App() {
  useAppLifecycle();
  // Rendering now would hold up the few steps that set the database opening.
  const isClaiming = useDeferredValue(useStartupStore((state) => state.phase === 'claiming'));
  if (isClaiming) return <View style={styles.app} />;
  return (
    <View style={styles.app}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics ?? UNMEASURED}>
        <KeyboardRoot>
          <PaperProvider theme={paperTheme}>
            <OverlayHost>
              <NoticeBanner />
              <CurrentScreen />
              <AfterLaunch />
            </OverlayHost>
          </PaperProvider>
        </KeyboardRoot>
      </SafeAreaProvider>
      {/* Outside Paper's provider, whose dialogs draw above everything inside it. */}
      <PrivacyCover />
      <StatusBar style="light" />
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.page },
  unseen: { opacity: 0, pointerEvents: 'none' },
});
