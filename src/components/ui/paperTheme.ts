import { MD3DarkTheme } from 'react-native-paper';
import { colors } from '../../lib/theme';

export const paperTheme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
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
