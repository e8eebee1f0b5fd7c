import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../../lib/theme';
import { Heading } from './Heading';
import { ModalContent } from './ModalContent';
import { Overlay } from './Overlay';
import { useKeyboardHeight } from './softKeyboard';

interface Props {
  title: string;
  /** Without it the dialog cannot be closed. */
  onDismiss?: () => void;
  /** Keeps the dialog above the keyboard, and a stray tap from dropping what was typed. */
  hasInput?: boolean;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function AppDialog({ title, onDismiss, hasInput = false, children }: Props) {
  // In points: on iOS, Paper measures a percentage against the dialog's own height.
  const { top, bottom } = useSafeAreaInsets();
  const covered = Math.max(bottom, useKeyboardHeight());
  const maxHeight = useWindowDimensions().height - top - covered - 2 * space.gutter;
  return (
    <Overlay>
      <Dialog
        visible
        dismissable={Boolean(onDismiss) && !hasInput}
        dismissableBackButton={Boolean(onDismiss)}
        onDismiss={onDismiss}
        style={[styles.dialog, { maxHeight }, hasInput && styles.atTop]}
      >
        <ModalContent name={title} onDismiss={onDismiss} style={styles.frame}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <Heading variant="sheetTitle">{title}</Heading>
            {children}
          </ScrollView>
        </ModalContent>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 440,
    marginHorizontal: 0,
    marginVertical: 0,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  atTop: { position: 'absolute', top: space.gutter },
  frame: { flexShrink: 1, marginTop: 0 },
  content: { padding: space.gutter, gap: space.lg },
});
