import { memo } from 'react';
import type { DayMark, ListedDay } from '../../domain/history/historyRules';
import { dateWithYear, fullDate, shortWeekday } from '../../lib/dayLabels';
import type { Day } from '../../types/diary';
import { ListRow } from '../ui/ListRow';
import { MARKS, StatusBadge } from '../ui/StatusBadge';

interface Props {
  day: ListedDay;
  onOpen: (date: Day, mark: DayMark) => void;
}

export const DayRow = memo(function DayRow({ day, onOpen }: Props) {
  const content = day.status === 'behindPro' ? null : day;
  return (
    <ListRow
      title={`${shortWeekday(day.date)}, ${dateWithYear(day.date)}`}
      highlight={content?.actedOn.length ? `Acted on: ${content.actedOn.join(', ')}` : undefined}
      detail={content?.noteExcerpt}
      badge={<StatusBadge mark={day.status} />}
      spokenName={`Card of ${fullDate(day.date)}, ${MARKS[day.status].word}`}
      onPress={() => onOpen(day.date, day.status)}
    />
  );
});
