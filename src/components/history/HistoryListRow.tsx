import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { HistoryRow, ListedDay } from '../../domain/history/historyRules';
import { dateWithYear, fullDate, shortRange, shortWeekday } from '../../lib/dayLabels';
import { rangeLength } from '../../lib/days';
import { counted } from '../../lib/text';
import { space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { MARKS, StatusBadge } from '../ui/StatusBadge';

interface Props {
  row: HistoryRow;
  onOpen: (day: ListedDay) => void;
}

export const HistoryListRow = memo(function HistoryListRow({ row, onOpen }: Props) {
  if (row.status === 'gap') {
    return (
      <AppText variant="small" color="faint" style={styles.gap}>
        {counted(rangeLength(row.range), 'day')} missing: {shortRange(row.range)}
      </AppText>
    );
  }
  return (
    <ListRow
      title={`${shortWeekday(row.date)}, ${dateWithYear(row.date)}`}
      detail={row.status === 'behindPro' ? undefined : row.noteStart.replace(/\s+/g, ' ').trim()}
      badge={<StatusBadge mark={row.status} />}
      spokenName={`Card of ${fullDate(row.date)}, ${MARKS[row.status].word}`}
      onPress={() => onOpen(row)}
    />
  );
});

const styles = StyleSheet.create({
  gap: { paddingHorizontal: space.md },
});
