import { StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_SIZE, type ColorName } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { choiceKeyProps } from './keyboardAccess';
import { SelectionFill } from './SelectionFill';
import { Tap } from './Tap';

export type ChoiceShape = 'cell' | 'quarterCell' | 'chip';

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
  const corners = shape === 'chip' ? styles.chipCorners : styles.cellCorners;
  return (
    <Tap
      role={role}
      aria-label={spokenName ?? title}
      aria-checked={isChecked}
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.base, styles[shape], corners]}
      {...choiceKeyProps(isTabStop)}
    >
      {isChecked && (
        <SelectionFill style={[styles.fill, corners, { backgroundColor: colors[color] }]} />
      )}
      {icon && <Icon name={icon} color={isChecked ? 'onAccent' : 'secondary'} size={14} />}
      <AppText
        variant="row"
        color={isChecked ? 'onAccent' : 'text'}
        style={[styles.title, shape === 'chip' && styles.chipTitle]}
      >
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
  cell: { flexGrow: 1, flexBasis: 0 },
  quarterCell: { flexGrow: 1, flexBasis: '20%' },
  chip: {
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  cellCorners: { borderRadius: radius.input },
  chipCorners: { borderRadius: radius.chip },
  fill: { position: 'absolute', top: -1, right: -1, bottom: -1, left: -1 },
  title: { textAlign: 'center', maxWidth: '100%' },
  chipTitle: { fontSize: 14, fontWeight: '500' },
});
