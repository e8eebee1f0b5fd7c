import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MonthCalendar } from '../../components/calendar/MonthCalendar';
import { layout } from '../../components/ui/layout';
import { Panel } from '../../components/ui/Panel';
import { StatusBadge } from '../../components/ui/StatusBadge';
import { markOf, type DayMark } from '../../domain/history/historyRules';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { isWithin } from '../../lib/days';
import { space } from '../../lib/theme';
import { useClockStore } from '../../store/clockStore';
import { useHistoryStore } from '../../store/historyStore';
import type { Day } from '../../types/diary';

interface Props {
  onOpen: (date: Day, mark: DayMark | null) => void;
}

export function HistoryCalendar({ onOpen }: Props) {
  const today = useClockStore((state) => state.today);
  const span = useHistoryStore((state) => state.loggedSpan);
  const read = useHistoryStore((state) => state.month);
  const readMonth = useHistoryStore((state) => state.readMonth);
  const [chosenMonth, setChosenMonth] = useState<Day | null>(null);
  const month = chosenMonth ?? today;
  useRefreshOnFocus(useCallback(() => readMonth(month), [month, readMonth]));

  // No marks until this month is read: an unread day is not a missing one.
  const mark = (date: Day) =>
    read && isWithin(read, date) ? markOf(date, read.days, span?.start ?? null, today) : null;

  return (
    <Panel style={styles.panel}>
      <MonthCalendar
        month={month}
        highlighted={today}
        earliest={null}
        // After travel west, the newest card can be dated tomorrow.
        latest={span && span.end > today ? span.end : today}
        markOf={mark}
        onMonthChange={setChosenMonth}
        onPick={(date) => onOpen(date, mark(date))}
      />
      <View style={[layout.wrap, styles.legend]}>
        <StatusBadge mark="complete" />
        <StatusBadge mark="draft" />
        <StatusBadge mark="missing" />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.xs, paddingTop: space.xs, gap: space.sm },
  legend: { justifyContent: 'center', columnGap: space.lg },
});
