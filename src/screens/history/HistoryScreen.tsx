import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { DayLinks } from '../../components/calendar/DayLinks';
import { HistoryListRow } from '../../components/history/HistoryListRow';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Page } from '../../components/ui/Page';
import { PageList } from '../../components/ui/PageList';
import { PageTitle } from '../../components/ui/PageTitle';
import { Pending } from '../../components/ui/Pending';
import { withGaps, type DayMark, type ListedDay } from '../../domain/history/historyRules';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { mayOpenCard, useCardStore } from '../../store/cardStore';
import { useHistoryStore } from '../../store/historyStore';
import { useProStore } from '../../store/proStore';
import type { Day } from '../../types/diary';
import { HistoryCalendar } from './HistoryCalendar';

export function HistoryScreen() {
  const navigation = useNavigation();
  const days = useHistoryStore((state) => state.days);
  const failure = useHistoryStore((state) => state.failure);
  const refresh = useHistoryStore((state) => state.refresh);
  const readOlder = useHistoryStore((state) => state.readOlder);
  const unsavedDays = useCardStore((state) => state.unsavedKeys);
  const rows = useMemo(() => withGaps(days ?? []), [days]);
  useRefreshOnFocus(refresh);

  const open = useCallback(
    (date: Day, mark: DayMark | null) => {
      if (!mayOpenCard(date)) return void useProStore.getState().offer('history');
      navigation.navigate(mark === 'draft' || mark === 'complete' ? 'DayDetail' : 'EditCard', {
        date,
      });
    },
    [navigation],
  );
  const openRow = useCallback((day: ListedDay) => open(day.date, day.status), [open]);

  const header = (
    <>
      <PageTitle title="History" subtitle="Each card, with the names it was saved under" />
      <DayLinks
        title="Not yet saved"
        color="amber"
        days={unsavedDays}
        onOpen={(date) => open(date, null)}
      />
      {failure === null && <HistoryCalendar onOpen={open} />}
      {(failure !== null || days === null) && <Pending failure={failure} onRetry={refresh} />}
      {failure === null && days?.length === 0 && (
        <EmptyState
          icon="edit"
          title="Fill in today's card."
          detail="The days you save will be listed here."
        >
          <Button
            look="primary"
            title="Open the card"
            onPress={() => navigation.navigate('Today')}
          />
        </EmptyState>
      )}
    </>
  );

  return (
    <Page scrolls={false}>
      <PageList
        data={failure ? [] : rows}
        keyExtractor={(row) => row.date}
        renderItem={({ item }) => <HistoryListRow row={item} onOpen={openRow} />}
        ListHeaderComponent={header}
        onEndReached={readOlder}
      />
    </Page>
  );
}
