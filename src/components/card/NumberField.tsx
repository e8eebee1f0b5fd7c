import { useState } from 'react';
import { StyleSheet, TextInput, type StyleProp, type TextStyle } from 'react-native';
import { readNumber, type NumberRule } from '../../domain/card/typedNumbers';
import { SHORT_ENTRY_MAX } from '../../lib/limits';
import { TOUCH_SIZE, typeScale } from '../../lib/theme';
import { FIELD_PROPS, fieldFrame } from '../ui/fieldFrame';

interface Props {
  rule: NumberRule;
  label: string;
  number: number | null;
  mistyped: string | undefined;
  placeholder?: string;
  style: StyleProp<TextStyle>;
  onType: (text: string) => void;
}

export function NumberField({ rule, label, number, mistyped, placeholder, style, onType }: Props) {
  const [typed, setTyped] = useState('');
  // "7," stays as typed for as long as it still reads as the answer.
  const text = mistyped ?? (readNumber(rule, typed) === number ? typed : String(number ?? ''));
  return (
    <TextInput
      aria-label={rule.fieldName(label)}
      inputMode={rule.isWhole ? 'numeric' : 'decimal'}
      returnKeyType="done"
      {...FIELD_PROPS}
      maxLength={SHORT_ENTRY_MAX}
      placeholder={placeholder}
      value={text}
      onChangeText={(entered) => {
        setTyped(entered);
        onType(entered);
      }}
      style={[
        fieldFrame.resting,
        styles.field,
        mistyped !== undefined && fieldFrame.refused,
        text === '' && styles.empty,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  field: { ...typeScale.row, minHeight: TOUCH_SIZE, textAlign: 'center' },
  empty: { fontWeight: '400' },
});
