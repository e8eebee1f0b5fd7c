import { useLayoutEffect, useRef, type KeyboardEvent, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { holdFocus } from './keyboardAccess';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  name: string;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The inside of a dialog or sheet: named, focused, and closed by Escape. */
export function ModalContent({ name, onDismiss, style, children }: Props) {
  const frame = useRef<View>(null);
  useLayoutEffect(() => holdFocus(frame.current), []);
  useAnnouncement(name);
  const closeOnEscape = { onKeyUp: ({ key }: KeyboardEvent) => key === 'Escape' && onDismiss?.() };
  return (
    <View
      ref={frame}
      role="dialog"
      aria-modal
      // A View does not map aria-modal on phones. This also keeps it from being flattened away.
      accessibilityViewIsModal
      aria-label={name}
      tabIndex={-1}
      onAccessibilityEscape={onDismiss}
      style={style}
      {...closeOnEscape}
    >
      {children}
    </View>
  );
}
