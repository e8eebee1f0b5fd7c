import { StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_SIZE, type ColorName } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { choiceKeyProps } from './keyboardAccess';
import { SelectionFill } from './SelectionFill';
import { Tap } from './Tap';

export type ChoiceShape = 'chip';

interface Props {
  role: 'radio' | 'checkbox';
  shape: ChoiceShape;
  title: string;
  spokenName?: string;
  /** Stands before the title. `hint` says to a screen reader what it means. */
  icon?: IconName;
  hint?: string;
  isChecked: boolean;
  color?: ColorName;
  isTabStop?: boolean;
  onPress: () => void;
}

/** Checked is a solid fill with dark text and unchecked an outline, so it reads without colour. */
export function Choice({
  role,
  shape,
  title,
  spokenName,
  icon,
  hint,
  isChecked,
  color = 'accent',
  isTabStop = true,
  onPress,
}: Props) {
  return (
    <Tap
      role={role}
      aria-label={spokenName ?? title}
      aria-checked={isChecked}
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.base, styles[shape]]}
      {...choiceKeyProps(isTabStop)}
    >
      {isChecked && <SelectionFill style={[styles.fill, { backgroundColor: colors[color] }]} />}
      {icon && <Icon name={icon} color={isChecked ? 'onAccent' : 'secondary'} size={14} />}
      <AppText variant="row" color={isChecked ? 'onAccent' : 'text'} style={styles.title}>
        {title}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  chip: {
    borderRadius: radius.chip,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  fill: {
    position: 'absolute',
    top: -1,
    right: -1,
    bottom: -1,
    left: -1,
    borderRadius: radius.chip,
  },
  title: { textAlign: 'center', maxWidth: '100%', fontSize: 14, fontWeight: '500' },
});
