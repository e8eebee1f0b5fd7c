import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space, TOUCH_SIZE, type ColorName } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tap, type QuickRepeat } from './Tap';

const TINTS = { primary: 'onAccent', plain: 'text', danger: 'coral', link: 'accent' } as const;

interface Props {
  title: string;
  onPress: () => void;
  look?: keyof typeof TINTS;
  color?: ColorName;
  icon?: IconName;
  /** For screen readers, when the title alone is ambiguous. */
  spokenName?: string;
  disabled?: boolean;
  /** Shows that its work is under way, and takes no press meanwhile. */
  isBusy?: boolean;
  quickRepeat?: QuickRepeat;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  look = 'plain',
  color = TINTS[look],
  icon,
  spokenName,
  style,
  onPress,
  disabled,
  isBusy = false,
  quickRepeat,
}: Props) {
  return (
    <Tap
      aria-label={spokenName ?? title}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      quickRepeat={quickRepeat}
      onPress={onPress}
      style={[styles.base, styles[look], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden size={18} color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} size={18} />}
      <AppText variant="row" color={color} style={styles.title}>
        {title}
      </AppText>
    </Tap>
  );
}

const framed = {
  minHeight: 48,
  borderWidth: 1,
  paddingHorizontal: space.md,
  paddingVertical: space.xs,
};
const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.button,
    maxWidth: '100%',
  },
  primary: { ...framed, backgroundColor: colors.accent, borderColor: colors.accent },
  plain: { ...framed, backgroundColor: colors.card, borderColor: colors.outline },
  danger: { ...framed, backgroundColor: colors.card, borderColor: colors.coral },
  link: { minWidth: TOUCH_SIZE },
  title: { textAlign: 'center' },
});
