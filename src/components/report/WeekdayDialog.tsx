import { weekdayName } from '../../lib/dayLabels';
import { shiftDay } from '../../lib/days';
import { AppDialog } from '../ui/AppDialog';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RadioGroup } from '../ui/RadioGroup';

const A_SUNDAY = '2023-12-31';

/** 1 is Monday. */
export const weekdayTitle = (weekday: number) => weekdayName(shiftDay(A_SUNDAY, weekday));

const OPTIONS = [1, 2, 3, 4, 5, 6, 7].map((value) => ({ value, title: weekdayTitle(value) }));

interface Props {
  selected: number | null;
  onPick: (weekday: number) => void;
  onClose: () => void;
}

export function WeekdayDialog({ selected, onPick, onClose }: Props) {
  return (
    <AppDialog title="Which day is your session?" onDismiss={onClose}>
      <AppText color="secondary">
        The report will start on that day each week. You can change it later.
      </AppText>
      <RadioGroup name="Session day" options={OPTIONS} selected={selected} onSelect={onPick} />
      <Button title="Cancel" onPress={onClose} />
    </AppDialog>
  );
}
