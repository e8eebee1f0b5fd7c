import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { PRESSED_OPACITY, TOUCH_SIZE } from '../../lib/theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed. */
export function Tap({ role = 'button', style, disabled, ...rest }: Props) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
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
