import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { unreachableProps } from './keyboardAccess';
import { layout } from './layout';

const CountOverlays = createContext<(change: (count: number) => number) => void>(() => {});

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
        {children}
      </View>
    </CountOverlays>
  );
}

/** Draws above the app for as long as it is mounted. */
export function Overlay({ children }: Props) {
  const setCount = useContext(CountOverlays);
  useEffect(() => {
    setCount((count) => count + 1);
    return () => setCount((count) => count - 1);
  }, [setCount]);
  return <Portal>{children}</Portal>;
}
