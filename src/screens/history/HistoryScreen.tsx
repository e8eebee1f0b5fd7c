import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { DayLinks } from '../../components/calendar/DayLinks';
import { DayRow } from '../../components/history/DayRow';
import { GapRow } from '../../components/history/GapRow';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { layout } from '../../components/ui/layout';
import { Page } from '../../components/ui/Page';
import { PageList } from '../../components/ui/PageList';
import { PageTitle } from '../../components/ui/PageTitle';
import { Pending } from '../../components/ui/Pending';
import { historyRows, type DayMark } from '../../domain/history/historyRules';
import { useAccess } from '../../hooks/useAccess';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { dateWithYear } from '../../lib/dayLabels';
import { mayOpenCard, useCardStore } from '../../store/cardStore';
import { useHistoryStore } from '../../store/historyStore';
import { useProStore } from '../../store/proStore';
import { useTodayTabStore } from '../../store/todayTabStore';
import type { Day } from '../../types/diary';
import { HistoryCalendar } from './HistoryCalendar';

/** Without it a month with few rows would undo a scroll, and move the arrows from under a finger. */
function RoomToScroll() {
  const { height } = useWindowDimensions();
  const isBrowsing = useHistoryStore((state) => state.chosenMonth !== null);
  return isBrowsing && <View style={{ height: height / 2 }} />;
}

export function HistoryScreen() {
  const navigation = useNavigation();
  const { isPro, today } = useAccess();
  const listing = useHistoryStore((state) => state.listing);
  const failure = useHistoryStore((state) => state.failure);
  const refresh = useHistoryStore((state) => state.refresh);
  const readOlder = useHistoryStore((state) => state.readOlder);
  const unsavedDays = useCardStore((state) => state.unsavedKeys);
  const rows = useMemo(() => (listing ? historyRows(listing, today) : []), [listing, today]);
  useRefreshOnFocus(refresh);

  const open = useCallback(
    (date: Day, mark: DayMark | null = null) => {
      const hasCard = mark !== null && mark !== 'missing';
      const go = () => navigation.navigate(hasCard ? 'DayDetail' : 'EditCard', { date });
      if (mayOpenCard(date)) go();
      else {
        void useProStore.getState().offer('history', () => {
          void useHistoryStore.getState().chooseMonth(date);
          go();
        });
      }
    },
    [navigation],
  );

  function openToday() {
    useTodayTabStore.getState().showToday();
    navigation.navigate('Today');
  }

  const header = (
    <>
      <PageTitle title="History" subtitle="The days you have logged" />
      <DayLinks title="Not yet saved" color="amber" days={unsavedDays} onOpen={open} />
      {failure === null && <HistoryCalendar onOpen={open} />}
    </>
  );

  function inPlaceOfRows() {
    if (failure !== null || !listing) return <Pending failure={failure} onRetry={refresh} />;
    if (listing.loggedSpan) {
      return (
        <AppText color="secondary" style={layout.centredText}>
          Your first card is from {dateWithYear(listing.loggedSpan.start)}.
        </AppText>
      );
    }
    return (
      <EmptyState
        icon="edit"
        title="Fill in today's card."
        detail="The days you save will be listed here."
      >
        <Button look="primary" title="Open the card" onPress={openToday} />
      </EmptyState>
    );
  }

  return (
    <Page scrolls={false}>
      <PageList
        // Pro makes every older row taller, so no place in the list holds. It starts at the calendar.
        key={String(isPro)}
        data={failure ? [] : rows}
        keyExtractor={(row) => row.date}
        renderItem={({ item }) =>
          item.status === 'gap' ? (
            <GapRow range={item.range} today={today} onOpen={open} />
          ) : (
            <DayRow day={item} onOpen={open} />
          )
        }
        ListHeaderComponent={header}
        ListEmptyComponent={inPlaceOfRows()}
        ListFooterComponent={RoomToScroll}
        onEndReached={readOlder}
      />
    </Page>
  );
}
