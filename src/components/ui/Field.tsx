import { useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { characterCount, farPast, formatNumber, storableText } from '../../lib/text';
import { colors, radius } from '../../lib/theme';
import { AppText } from './AppText';
import { layout } from './layout';
import { Message } from './Message';

const COUNTER_FROM = 0.9;
/** The platform cuts a paste this much later, so a cut one is always refused, never kept in part. */
const CUT_MARGIN = 100;
// Paper animates its floating label after every key, even when there is no such label.
const NO_ANIMATION = { animation: { scale: 0 } };

interface Props extends Omit<
  ComponentProps<typeof TextInput>,
  'label' | 'error' | 'theme' | 'maxLength'
> {
  label: string;
  value: string;
  /** Gets only text that can be stored. */
  onChangeText: (text: string) => void;
  /** False when a heading or the row already shows the label. */
  showsLabel?: boolean;
  problem?: string | null;
  /** In characters. Text past it is never cut off, which would lose words: `problem` says so. */
  limit: number;
}

export function Field({
  label,
  showsLabel = true,
  problem,
  limit,
  style,
  onChangeText,
  ...input
}: Props) {
  const [refusedAt, setRefusedAt] = useState<string | null>(null);
  const text = input.value;
  const isNearLimit = text.length >= limit * COUNTER_FROM;
  const longest = Math.max(farPast(limit), text.length);
  const refusal =
    refusedAt === text &&
    `That was not added: it is far over the limit of ${formatNumber(limit)} characters.`;

  function enter(entered: string) {
    const isRefused = entered.length > longest;
    setRefusedAt(isRefused ? text : null);
    if (!isRefused) onChangeText(storableText(entered));
  }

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
        maxLength={longest + CUT_MARGIN}
        onChangeText={enter}
        {...input}
      />
      {isNearLimit && (
        <AppText variant="small" color="secondary" style={styles.counter}>
          {formatNumber(characterCount(text))} of {formatNumber(limit)}
        </AppText>
      )}
      <Message text={refusal || problem} />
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
