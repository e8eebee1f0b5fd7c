import { StyleSheet, View } from 'react-native';
import { MonthCalendar } from '../../components/calendar/MonthCalendar';
import { Button } from '../../components/ui/Button';
import { layout } from '../../components/ui/layout';
import { Panel } from '../../components/ui/Panel';
import { StatusBadge } from '../../components/ui/StatusBadge';
import { markOf, type DayMark } from '../../domain/history/historyRules';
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
  const listing = useHistoryStore((state) => state.listing);
  const chosenMonth = useHistoryStore((state) => state.chosenMonth);
  const chooseMonth = useHistoryStore((state) => state.chooseMonth);
  const newest = listing?.loggedSpan?.end ?? today;

  // No marks until this month is read: an unread day is not a missing one.
  const mark = (date: Day) =>
    listing && isWithin(listing.month, date) ? markOf(date, listing, today) : null;

  return (
    <Panel style={styles.panel}>
      <MonthCalendar
        month={chosenMonth ?? today}
        highlighted={today}
        earliest={null}
        // After travel west, the newest card can be dated tomorrow.
        latest={newest > today ? newest : today}
        markOf={mark}
        onMonthChange={chooseMonth}
        onPick={(date) => onOpen(date, mark(date))}
      />
      <View style={[layout.wrap, styles.legend]}>
        <StatusBadge mark="complete" />
        <StatusBadge mark="draft" />
        <StatusBadge mark="missing" />
      </View>
      {chosenMonth && (
        <Button look="link" title="Back to this month" onPress={() => chooseMonth(null)} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.xs, paddingTop: space.xs, gap: space.xs },
  legend: { justifyContent: 'center', columnGap: space.lg, paddingTop: space.xs },
});
