import { StatusBar } from 'expo-status-bar';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/ui/CrashBoundary';
import { KeyboardRoot } from './src/components/ui/FormScroll';
import { OneTapGuard } from './src/components/ui/OneTapGuard';
import { OverlayHost } from './src/components/ui/Overlay';
import { paperTheme } from './src/components/ui/paperTheme';
import { useAppLifecycle } from './src/hooks/useAppLifecycle';
import { colors } from './src/lib/theme';
import { Diary } from './src/navigation/Diary';
import { DisclaimerScreen } from './src/screens/gate/DisclaimerScreen';
import { LockScreen } from './src/screens/gate/LockScreen';
import {
  CrashScreen,
  OpenElsewhereScreen,
  StartupErrorScreen,
} from './src/screens/gate/TroubleScreens';
import { useLazyChunks } from './src/screens/lazyChunks';
import { CrisisSheet } from './src/screens/overlays/CrisisSheet';
import { PrivacyCover } from './src/screens/overlays/PrivacyCover';
import { useDiaryLifetime } from './src/store/diaryLifetime';
import { useLockStore } from './src/store/lockStore';
import { usePreferencesStore } from './src/store/preferencesStore';
import { useStartupStore } from './src/store/startupStore';

// With no metrics the provider would render its children in a second, blocking pass.
const UNMEASURED = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** Locking unmounts the diary with its dialogs, so none of it can be seen or read aloud. */
function CurrentScreen() {
  const phase = useStartupStore((state) => state.phase);
  const generation = useDiaryLifetime((state) => state.generation);
  const hasAccepted = usePreferencesStore((state) => state.disclaimerAcceptedAt !== null);
  const hasLock = usePreferencesStore((state) => state.lockMode !== 'none');
  const isUnlocked = useLockStore((state) => state.isUnlocked);

  if (phase === 'failed') return <StartupErrorScreen />;
  if (phase === 'openElsewhere') return <OpenElsewhereScreen />;
  if (phase === 'opening') return <Diary isOpening />;
  if (!hasAccepted) return <DisclaimerScreen />;
  if (hasLock && !isUnlocked) return <LockScreen key={generation} />;
  return <Diary />;
}

export function App() {
  const hasCrashed = useStartupStore((state) => state.hasCrashed);
  const noteCrash = useStartupStore((state) => state.noteCrash);
  // Deferred, so that the first screen is painted before more code is fetched.
  const hasLaunched = useDeferredValue(useStartupStore((state) => state.phase !== 'opening'));
  useAppLifecycle();
  useLazyChunks(hasLaunched);

  return (
    <View style={styles.app}>
      <OneTapGuard>
        <SafeAreaProvider initialMetrics={initialWindowMetrics ?? UNMEASURED}>
          <KeyboardRoot>
            <PaperProvider theme={paperTheme}>
              <OverlayHost>
                {hasCrashed ? (
                  <CrashScreen />
                ) : (
                  <CrashBoundary onCrash={noteCrash}>
                    <CurrentScreen />
                  </CrashBoundary>
                )}
                {hasLaunched && <CrisisSheet />}
              </OverlayHost>
            </PaperProvider>
          </KeyboardRoot>
        </SafeAreaProvider>
      </OneTapGuard>
      {/* Outside Paper's provider, whose dialogs draw above everything inside it. */}
      <PrivacyCover />
      <StatusBar style="light" />
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.page },
});
