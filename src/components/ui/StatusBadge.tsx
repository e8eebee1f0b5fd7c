import { StyleSheet, View } from 'react-native';
import { STATUS_WORDS } from '../../domain/card/answerWording';
import type { DayMark } from '../../domain/history/historyRules';
import type { ColorName } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** Each mark has its own shape as well as its colour. */
export const MARKS: Record<DayMark, { icon: IconName; color: ColorName; word: string }> = {
  complete: { icon: 'check', color: 'accent', word: STATUS_WORDS.complete },
  draft: { icon: 'edit-2', color: 'amber', word: STATUS_WORDS.draft },
  missing: { icon: 'circle', color: 'faint', word: STATUS_WORDS.missing },
  behindPro: { icon: 'lock', color: 'lavender', word: 'Unlock with Pro' },
};

interface Props {
  mark: DayMark;
  word?: string;
}

export function StatusBadge({ mark, word = MARKS[mark].word }: Props) {
  const { icon, color } = MARKS[mark];
  return (
    <View style={styles.badge}>
      <Icon name={icon} color={color} size={16} />
      <AppText variant="small" color={color}>
        {word}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
});
