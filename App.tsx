import { StatusBar } from 'expo-status-bar';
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
import { CrisisSheet } from './src/screens/overlays/CrisisSheet';
import { NoticeBanner } from './src/screens/overlays/NoticeBanner';
import { PrivacyCover } from './src/screens/overlays/PrivacyCover';
import { usePreferencesStore } from './src/store/preferencesStore';
import { useStartupStore } from './src/store/startupStore';

function CurrentScreen() {
  const phase = useStartupStore((state) => state.phase);
  const hasCrashed = useStartupStore((state) => state.hasCrashed);
  const noteCrash = useStartupStore((state) => state.noteCrash);
  const hasAccepted = usePreferencesStore((state) => state.disclaimerAcceptedAt !== null);

  if (hasCrashed) return <CrashScreen />;
  if (phase === 'opening') return null;
  if (phase === 'openElsewhere') return <OpenElsewhereScreen />;
  if (phase === 'failed') return <StartupErrorScreen />;
  return (
    <CrashBoundary onCrash={noteCrash}>
      {hasAccepted ? <LockableDiary /> : <DisclaimerScreen />}
    </CrashBoundary>
  );
}

export function App() {
  useAppLifecycle();
  return (
    <View style={styles.app}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardRoot>
          <PaperProvider theme={paperTheme}>
            <OverlayHost>
              <NoticeBanner />
              <CurrentScreen />
              <CrisisSheet />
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
});
