import { StyleSheet, Text, View } from 'react-native';
import { monthAndDay, shortWeekday } from '../../lib/dayLabels';
import { colors, typeScale } from '../../lib/theme';
import type { ReportDay } from '../../types/report';

/** The most days that each get a label. */
export const LABELLED_DAYS_MAX = 8;
const WIDE_FROM = 200;

interface Props {
  days: ReportDay[];
  width: number;
}

/** Part of a drawing: it keeps its size, and screen readers get the days in words. */
export function DayScale({ days, width }: Props) {
  const isEachLabelled = days.length <= LABELLED_DAYS_MAX;
  const isWide = width >= WIDE_FROM;
  const middle = isWide ? [days.length >> 1] : [];
  const labels = isEachLabelled
    ? days.map(({ date }) => shortWeekday(date).slice(0, isWide ? 3 : 1))
    : [0, ...middle, days.length - 1].map((index) => monthAndDay(days[index]!.date));
  return (
    <View aria-hidden style={[styles.scale, { width }]}>
      {labels.map((label, index) => (
        <Text
          key={index}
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
  label: { color: colors.faint, ...typeScale.caption },
  overDay: { flex: 1, textAlign: 'center' },
});
