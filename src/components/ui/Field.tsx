import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { characterCount, formatNumber } from '../../lib/text';
import { colors, radius } from '../../lib/theme';
import { AppText } from './AppText';
import { layout } from './layout';
import { Message } from './Message';

const COUNTER_FROM = 0.9;
// Paper animates its floating label after every key, even when there is no such label.
const NO_ANIMATION = { animation: { scale: 0 } };

interface Props extends Omit<ComponentProps<typeof TextInput>, 'label' | 'error' | 'theme'> {
  label: string;
  /** False when a heading or the row already shows the label. */
  showsLabel?: boolean;
  problem?: string | null;
  /** Shows a counter near the limit. Text past it is never cut off: that would lose words. */
  limit?: number;
}

export function Field({ label, showsLabel = true, problem, limit, style, ...input }: Props) {
  const text = input.value ?? '';
  const isNearLimit = limit !== undefined && text.length >= limit * COUNTER_FROM;
  return (
    <View style={layout.tight}>
      {showsLabel && (
        <AppText aria-hidden variant="row">
          {label}
        </AppText>
      )}
      <TextInput
        mode="outlined"
        dense
        theme={NO_ANIMATION}
        aria-label={label}
        autoComplete="off"
        importantForAutofill="no"
        keyboardAppearance="dark"
        // A field that grows, and never scrolls itself, lets the page keep the cursor in view.
        scrollEnabled={!input.multiline}
        placeholderTextColor={colors.secondary}
        error={Boolean(problem)}
        outlineStyle={styles.outline}
        contentStyle={input.multiline ? styles.manyLines : styles.oneLine}
        style={[styles.input, style]}
        {...input}
      />
      {isNearLimit && (
        <AppText variant="small" color="secondary" style={styles.counter}>
          {formatNumber(characterCount(text))} of {formatNumber(limit)}
        </AppText>
      )}
      <Message text={problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { backgroundColor: colors.input },
  outline: { borderRadius: radius.input },
  oneLine: { minHeight: 48, minWidth: 0 },
  manyLines: { minHeight: 88, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' },
  counter: { textAlign: 'right' },
});
