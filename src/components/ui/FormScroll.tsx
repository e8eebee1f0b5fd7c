import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

export { KeyboardProvider as KeyboardRoot } from 'react-native-keyboard-controller';

/** Room under the cursor for a field's counter and message. */
const CURSOR_CLEARANCE = 64;

/** Android is edge-to-edge and does not resize for the keyboard, so this follows the cursor. */
export function FormScroll(props: ScrollViewProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={CURSOR_CLEARANCE}
      keyboardDismissMode="interactive"
      {...props}
    />
  );
}
