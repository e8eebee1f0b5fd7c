import { useShallow } from 'zustand/react/shallow';
import { DayLinks } from '../../components/calendar/DayLinks';
import { Button } from '../../components/ui/Button';
import { useOpenCard } from '../../hooks/useOpenCard';
import { shiftDay } from '../../lib/days';
import { useCardStore } from '../../store/cardStore';
import { useClockStore } from '../../store/clockStore';
import { useTodayTabStore } from '../../store/todayTabStore';
import type { Day } from '../../types/diary';
import { DayCardScreen } from './DayCardScreen';

/** Before this hour, many people have not yet gone to bed on yesterday. */
const SMALL_HOURS_END = 4;

function YesterdayOffer({ date, onOpen }: { date: Day; onOpen: (date: Day) => void }) {
  const { record } = useOpenCard(date);
  if (!record || record.card?.status === 'complete') return null;
  return (
    <Button icon="moon" title="Still up? Open yesterday’s card" onPress={() => onOpen(date)} />
  );
}

export function TodayScreen() {
  const today = useClockStore((state) => state.today);
  const isSmallHours = useClockStore((state) => state.hour < SMALL_HOURS_END);
  const date = useTodayTabStore((state) => state.heldDate) ?? today;
  const show = useTodayTabStore((state) => state.show);
  const otherUnsavedDays = useCardStore(
    useShallow((state) => state.unsavedKeys.filter((day) => day !== date)),
  );

  return (
    <DayCardScreen date={date} onChangeDate={show}>
      {date !== today && (
        <Button icon="calendar" title="Go to today’s card" onPress={() => show(today)} />
      )}
      {date === today && isSmallHours && (
        <YesterdayOffer date={shiftDay(today, -1)} onOpen={show} />
      )}
      <DayLinks title="Not yet saved" color="amber" days={otherUnsavedDays} onOpen={show} />
    </DayCardScreen>
  );
}
