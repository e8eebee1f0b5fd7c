import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Neither system resizes the app for its keyboard: Android is edge-to-edge.

export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}

export interface AboveKeyboardProps {
  onHeight: (height: number) => void;
  children: ReactNode;
}

/** A bar at the foot of a page that rides on top of the keyboard. */
export function AboveKeyboard({ onHeight, children }: AboveKeyboardProps) {
  const homeBar = useSafeAreaInsets().bottom;
  // The keyboard covers whatever lies below the bar, so the bar has that much less to rise.
  const below = useContext(BottomTabBarHeightContext) ?? homeBar;
  return (
    <KeyboardStickyView
      offset={{ opened: below }}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      {children}
    </KeyboardStickyView>
  );
}
