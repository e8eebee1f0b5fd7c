import { useNavigation, type ParamListBase } from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { CardHint } from '../../components/card/CardHint';
import { WeekStrip } from '../../components/card/WeekStrip';
import { useSteadyUnderOverlay } from '../../components/ui/Overlay';
import { wordOtherDay } from '../../domain/card/cardWording';
import { lastSevenDays } from '../../domain/card/weekRules';
import { monthAndDay, shortDate } from '../../lib/dayLabels';
import { shiftDay } from '../../lib/days';
import { useCardStore } from '../../store/cardStore';
import { useClockStore } from '../../store/clockStore';
import { useRecentDaysStore } from '../../store/recentDaysStore';
import { useTodayTabStore } from '../../store/todayTabStore';
import type { Day } from '../../types/diary';
import { StorageNote } from '../overlays/StorageNote';
import { DayCardScreen } from './DayCardScreen';

/** Before this hour, many people have not yet gone to bed on yesterday. */
const SMALL_HOURS_END = 4;

function AroundTheCard({ date, today }: { date: Day; today: Day }) {
  const navigation = useNavigation();
  const recent = useRecentDaysStore((state) => state.recent);
  const isSmallHours = useClockStore((state) => state.hour < SMALL_HOURS_END);
  const show = useTodayTabStore((state) => state.show);
  const unsavedDays = useCardStore(
    useShallow((state) => state.unsavedKeys.filter((day) => day !== date)),
  );
  const yesterday = shiftDay(today, -1);
  const isYesterdayOpen = recent !== null && recent.statuses[yesterday] !== 'complete';

  return (
    <>
      <WeekStrip days={lastSevenDays(today, recent)} shown={date} onOpen={show} />
      {date !== today && (
        <CardHint
          isWarning
          text={wordOtherDay(date, today)}
          links={[{ title: 'Go to today', onPress: () => show(today) }]}
        />
      )}
      {date === today && isSmallHours && isYesterdayOpen && (
        <CardHint
          text="Still up?"
          links={[{ title: 'Open yesterday’s card', onPress: () => show(yesterday) }]}
        />
      )}
      {unsavedDays.length > 0 && (
        <CardHint
          isWarning
          text="Unsaved changes on"
          links={unsavedDays.map((day) => ({
            title: monthAndDay(day),
            spokenName: `Not yet saved: ${shortDate(day)}`,
            onPress: () => show(day),
          }))}
        />
      )}
      {recent?.firstDay === null && (
        <CardHint
          text="Have a paper card?"
          links={[{ title: 'Fit it to my card', onPress: () => navigation.navigate('Items') }]}
        />
      )}
    </>
  );
}

export function TodayScreen() {
  const tab = useNavigation().getParent<BottomTabNavigationProp<ParamListBase>>();
  const today = useClockStore((state) => state.today);
  const date = useSteadyUnderOverlay(useTodayTabStore((state) => state.heldDate) ?? today);
  const show = useTodayTabStore((state) => state.show);
  const showToday = useTodayTabStore((state) => state.showToday);

  useEffect(
    () => tab.addListener('tabPress', () => tab.isFocused() && showToday()),
    [showToday, tab],
  );

  return (
    <DayCardScreen date={date} onChangeDate={show} ending={<StorageNote />}>
      <AroundTheCard date={date} today={today} />
    </DayCardScreen>
  );
}
