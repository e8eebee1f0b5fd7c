import { StyleSheet, Text, View } from 'react-native';
import { dayNumber, monthAndDay, shortWeekday } from '../../lib/dayLabels';
import { colors } from '../../lib/theme';
import type { ReportDay } from '../../types/report';

/** The most days that each get a label. */
export const LABELLED_DAYS_MAX = 8;
const MIDDLE_DATE_FROM_WIDTH = 200;

interface Props {
  days: ReportDay[];
  width: number;
}

/** Part of a drawing: it keeps its size, and screen readers get the days in words. */
export function DayScale({ days, width }: Props) {
  const isEachLabelled = days.length <= LABELLED_DAYS_MAX;
  const middle = width >= MIDDLE_DATE_FROM_WIDTH ? [days.length >> 1] : [];
  const labels = isEachLabelled
    ? days.map(({ date }) => `${shortWeekday(date)[0]}\n${dayNumber(date)}`)
    : [0, ...middle, days.length - 1].map((index) => monthAndDay(days[index]!.date));
  return (
    <View aria-hidden style={[styles.scale, { width }]}>
      {labels.map((label) => (
        <Text
          key={label}
          allowFontScaling={false}
          style={[styles.label, isEachLabelled && styles.overDay]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', justifyContent: 'space-between', maxWidth: '100%' },
  label: { color: colors.faint, fontSize: 11, lineHeight: 13 },
  overDay: { flex: 1, textAlign: 'center' },
});
