import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { characterCount, farPast, formatNumber, storableText } from '../../lib/text';
import { space } from '../../lib/theme';
import { AppText } from './AppText';
import { FIELD_PROPS, fieldFrame } from './fieldFrame';
import { layout } from './layout';
import { Message } from './Message';
import { TextArea, type TextAreaProps } from './TextArea';

/** Any smaller, and Safari zooms the page when the field is tapped. */
const FONT_SIZE = 16;
const COUNTER_FROM = 0.9;
/** The platform cuts a paste this much later, so a cut one is always refused, never kept in part. */
const CUT_MARGIN = 100;

interface Props extends Omit<TextAreaProps, 'maxLength'> {
  label: string;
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
  const Input = input.multiline ? TextArea : TextInput;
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
      <Input
        aria-label={label}
        {...FIELD_PROPS}
        style={[
          fieldFrame.resting,
          styles.input,
          input.multiline && styles.manyLines,
          Boolean(problem) && fieldFrame.refused,
          style,
        ]}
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
  input: { minHeight: 48, minWidth: 0, paddingHorizontal: space.lg, fontSize: FONT_SIZE },
  manyLines: {
    minHeight: 88,
    paddingTop: space.md,
    paddingBottom: space.md,
    textAlignVertical: 'top',
  },
  counter: { textAlign: 'right' },
});
