import { StyleSheet, type TextInputProps } from 'react-native';
import { colors, radius } from '../../lib/theme';

/** What every field is given. Autofill would keep a copy of what is typed. */
export const FIELD_PROPS = {
  autoComplete: 'off',
  importantForAutofill: 'no',
  keyboardAppearance: 'dark',
  placeholderTextColor: colors.secondary,
  selectionColor: colors.accent,
} satisfies TextInputProps;

export const fieldFrame = StyleSheet.create({
  resting: {
    color: colors.text,
    backgroundColor: colors.input,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.input,
  },
  refused: { borderColor: colors.coral },
});
