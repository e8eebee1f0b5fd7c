import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { PRESSED_OPACITY, TOUCH_SIZE } from '../../lib/theme';
import { allowRepeat } from './secondTap';

/**
 * For controls that are meant to be tapped quickly. `here` is for one that stays where it is.
 * `follow` is for one that moves: the same `onPress` runs again, so it must act by id, not by place.
 */
export type QuickRepeat = 'here' | 'follow';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  quickRepeat?: QuickRepeat;
  onPress: () => void;
}

/** The base of everything that can be pressed. */
export function Tap({ role = 'button', style, disabled, quickRepeat, onPress, ...rest }: Props) {
  function press() {
    if (quickRepeat) allowRepeat(quickRepeat === 'here' ? 'here' : onPress);
    onPress();
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.35 },
});
