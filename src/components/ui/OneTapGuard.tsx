import type { ReactNode } from 'react';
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

/** Claims a second tap before any control can. Screen readers and keyboards send no touches. */
export function OneTapGuard({ children }: Props) {
  return (
    <View
      testID="one-tap-guard"
      style={layout.fill}
      onStartShouldSetResponderCapture={(event) =>
        beginTouch(spotOf(event), event.nativeEvent.timestamp)
      }
      onResponderRelease={takeSecondTap}
      onTouchMove={(event) => noteMovement(spotOf(event))}
      onTouchEnd={(event) => endTouch(event.nativeEvent.timestamp)}
      onTouchCancel={forgetTouch}
    >
      {children}
    </View>
  );
}
