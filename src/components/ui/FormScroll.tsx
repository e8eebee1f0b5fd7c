import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

export { KeyboardProvider as KeyboardRoot } from 'react-native-keyboard-controller';

/** Room under the cursor for a field's counter and message. */
const CURSOR_CLEARANCE = 64;

export interface FormScrollProps extends ScrollViewProps {
  /** The height of a bar that rides on the keyboard. */
  barHeight: number;
}

/** Android is edge-to-edge and does not resize for the keyboard, so this follows the cursor. */
export function FormScroll({ barHeight, ...props }: FormScrollProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={CURSOR_CLEARANCE + barHeight}
      keyboardDismissMode="interactive"
      {...props}
    />
  );
}
