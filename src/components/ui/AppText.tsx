import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, typeScale, type ColorName } from '../../lib/theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...rest }: Props) {
  return <Text style={[styles.base, variants[variant], tints[color], style]} {...rest} />;
}

const variants = StyleSheet.create(typeScale);
const tints = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
const styles = StyleSheet.create({
  base: { flexShrink: 1, minWidth: 0, textAlign: 'left' },
});
