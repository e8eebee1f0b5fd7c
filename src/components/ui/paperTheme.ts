import { DefaultTheme } from 'react-native-paper';
import { colors } from '../../lib/theme';

// Not MD3DarkTheme: Paper's Babel plugin cannot map it, and would bundle the whole library.
export const paperTheme = {
  ...DefaultTheme,
  dark: true,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.input,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondary,
    outline: colors.outline,
    error: colors.coral,
    backdrop: colors.backdrop,
  },
};
