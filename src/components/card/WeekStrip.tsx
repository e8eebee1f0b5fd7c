import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayNumber, fullDate, shortWeekday } from '../../lib/dayLabels';
import { colors, radius } from '../../lib/theme';
import type { WeekDay } from '../../types/card';
import type { Day } from '../../types/diary';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { MARKS } from '../ui/StatusBadge';
import { Tap } from '../ui/Tap';

interface Props {
  days: WeekDay[];
  shown: Day;
  onOpen: (date: Day) => void;
}

const MARK_SIZE = 14;

/** A day's name is its date alone. Its status is its description. */
export function WeekStrip({ days, shown, onOpen }: Props) {
  const id = useId();
  const hasMarks = days.some((day) => day.status !== null);
  return (
    <View style={styles.strip}>
      {days.map(({ date, status }) => {
        const mark = status && MARKS[status];
        const isShown = date === shown;
        return (
          <Tap
            key={date}
            aria-label={fullDate(date)}
            aria-describedby={mark ? id + date : undefined}
            aria-current={isShown ? 'date' : undefined}
            accessibilityHint={mark?.word}
            accessibilityState={{ selected: isShown }}
            onPress={() => onOpen(date)}
            style={[styles.day, isShown && styles.shown]}
          >
            <AppText variant="caption" color={isShown ? 'text' : 'secondary'}>
              {shortWeekday(date)} {dayNumber(date)}
            </AppText>
            {mark ? (
              <View id={id + date} role="img" aria-label={mark.word}>
                <Icon name={mark.icon} color={mark.color} size={MARK_SIZE} />
              </View>
            ) : (
              hasMarks && <View style={styles.noMark} />
            )}
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap' },
  day: {
    flexGrow: 1,
    minWidth: '14.2%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 5,
    paddingHorizontal: 1,
    borderWidth: 1,
    borderColor: colors.page,
    borderRadius: radius.button,
  },
  shown: { backgroundColor: colors.card, borderColor: colors.accent },
  noMark: { height: MARK_SIZE },
});
