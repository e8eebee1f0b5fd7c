import { useState } from 'react';
import type { Day } from '../../types/diary';
import { AppDialog } from '../ui/AppDialog';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { MonthCalendar } from './MonthCalendar';

interface Props {
  title: string;
  selected: Day | null;
  earliest?: Day | null;
  latest: Day;
  footnote?: string | null;
  onPick: (day: Day) => void;
  onClose: () => void;
}

export function DayPickerDialog({
  title,
  selected,
  earliest = null,
  latest,
  footnote,
  onPick,
  onClose,
}: Props) {
  const [month, setMonth] = useState(selected ?? latest);
  function pick(day: Day) {
    onClose();
    onPick(day);
  }
  return (
    <AppDialog title={title} onDismiss={onClose}>
      <MonthCalendar
        month={month}
        highlighted={selected}
        earliest={earliest}
        latest={latest}
        keepsHeight
        onMonthChange={setMonth}
        onPick={pick}
      />
      {footnote && (
        <AppText variant="small" color="secondary">
          {footnote}
        </AppText>
      )}
      <Button title="Cancel" onPress={onClose} />
    </AppDialog>
  );
}
