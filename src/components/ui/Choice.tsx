import { StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_SIZE, type ColorName } from '../../lib/theme';
import { AppText } from './AppText';
import { choiceKeyProps } from './keyboardAccess';
import { SelectionFill } from './SelectionFill';
import { Tap } from './Tap';

interface Props {
  role: 'radio' | 'checkbox';
  title: string;
  spokenName?: string;
  /** Spoken after the name. */
  hint?: string;
  isChecked: boolean;
  color?: ColorName;
  isTabStop?: boolean;
  onPress: () => void;
}

/** A chip. Checked is a solid fill with dark text and unchecked an outline, so it reads without colour. */
export function Choice({
  role,
  title,
  spokenName,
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
      style={styles.chip}
      {...choiceKeyProps(isTabStop)}
    >
      {isChecked && <SelectionFill style={[styles.fill, { backgroundColor: colors[color] }]} />}
      <AppText variant="row" color={isChecked ? 'onAccent' : 'text'} style={styles.title}>
        {title}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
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
