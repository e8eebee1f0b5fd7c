import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { CrashBoundary } from './CrashBoundary';
import { unreachableProps } from './keyboardAccess';
import { layout } from './layout';

const CountOverlays = createContext<(change: (count: number) => number) => void>(() => {});
const IsCovered = createContext(false);

interface Props {
  children: ReactNode;
}

/** Takes the app out of reach of screen readers and the keyboard while an overlay is up. */
export function OverlayHost({ children }: Props) {
  const [count, setCount] = useState(0);
  return (
    <CountOverlays value={setCount}>
      {/* Were it flattened, each overlay would re-parent the whole native app. */}
      <View
        collapsable={false}
        role="main"
        aria-hidden={count > 0}
        style={layout.fill}
        {...unreachableProps(count > 0)}
      >
        <IsCovered value={count > 0}>{children}</IsCovered>
      </View>
    </CountOverlays>
  );
}

/** Follows `value`, but not while an overlay is up: a dialog stays about what it was opened on. */
export function useSteadyUnderOverlay<Value>(value: Value): Value {
  const isCovered = useContext(IsCovered);
  const [steady, setSteady] = useState(value);
  if (!isCovered && steady !== value) setSteady(value);
  return isCovered ? steady : value;
}

/** Draws above the app for as long as it is mounted. */
export function Overlay({ children }: Props) {
  const setCount = useContext(CountOverlays);
  const [crash, setCrash] = useState<{ error: Error } | null>(null);
  // The sheet would open under the keyboard. Early, so that a dialog's own field can raise it again.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    setCount((count) => count + 1);
    return () => setCount((count) => count - 1);
  }, [setCount]);
  // Paper draws a portal outside every boundary, so its crash is caught there and thrown again here.
  if (crash) throw crash.error;
  return (
    <Portal>
      <CrashBoundary onCrash={(error) => setCrash({ error })}>{children}</CrashBoundary>
    </Portal>
  );
}
