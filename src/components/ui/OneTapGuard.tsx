import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { layout } from './layout';
import { beginTouch, endTouch, forgetTouch, noteMovement, takeSecondTap } from './secondTap';

interface Props {
  children: ReactNode;
}

const spotOf = ({ nativeEvent }: GestureResponderEvent) => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
});

/** Hides a second tap from every control. It claims none itself, because then nothing would scroll. */
export function OneTapGuard({ children }: Props) {
  const isHeldBack = useRef(false);

  function holdBackSecondTap(event: GestureResponderEvent) {
    isHeldBack.current = beginTouch(spotOf(event), event.nativeEvent.timestamp);
    if (isHeldBack.current) event.stopPropagation();
    return false;
  }

  function finishTouch({ nativeEvent }: GestureResponderEvent) {
    if (isHeldBack.current) takeSecondTap();
    endTouch(nativeEvent.timestamp);
  }

  return (
    <View
      testID="one-tap-guard"
      style={layout.fill}
      onStartShouldSetResponderCapture={holdBackSecondTap}
      onTouchMove={(event) => noteMovement(spotOf(event))}
      onTouchEnd={finishTouch}
      onTouchCancel={forgetTouch}
    >
      {children}
    </View>
  );
}
