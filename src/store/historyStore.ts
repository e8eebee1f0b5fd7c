import { withDatabase, type Sql } from '../data/db/connection';
import { ALL_DAYS, readLoggedSpan, readSummaries } from '../data/repositories/cardRepository';
import type { ListedDay } from '../domain/history/historyRules';
import { monthOf, rangeLength, shiftDay } from '../lib/days';
import type { Day, DayRange } from '../types/diary';
import { attempt } from './attempt';
import { mayOpenCard } from './cardStore';
import { createDiaryStore } from './diaryLifetime';

const PAGE_SIZE = 30;

interface HistoryState {
  /** Newest first. Null until the first read succeeds. */
  days: ListedDay[] | null;
  loggedSpan: DayRange | null;
  /** The calendar's month, as last read. */
  month: (DayRange & { days: ListedDay[] }) | null;
  failure: string | null;
  refresh: () => Promise<void>;
  readOlder: () => Promise<void>;
  readMonth: (dayInMonth: Day) => Promise<void>;
}

/** What is behind Pro never leaves the store. */
async function readListed(sql: Sql, range: DayRange, limit: number): Promise<ListedDay[]> {
  const summaries = await readSummaries(sql, range, limit);
  return summaries.map((summary) =>
    mayOpenCard(summary.date) ? summary : { date: summary.date, status: 'behindPro' },
  );
}

export const useHistoryStore = createDiaryStore<HistoryState>((set, get) => {
  async function read(job: (sql: Sql) => Promise<void>) {
    const failure = await attempt('read', () => withDatabase(job));
    if (failure) set({ failure });
  }

  return {
    days: null,
    loggedSpan: null,
    month: null,
    failure: null,

    refresh() {
      set({ failure: null });
      return read(async (sql) => {
        // As many rows as before, so that coming back from a day keeps the place in the list.
        const days = await readListed(sql, ALL_DAYS, Math.max(PAGE_SIZE, get().days?.length ?? 0));
        set({ days, loggedSpan: await readLoggedSpan(sql) });
      });
    },

    readOlder: () =>
      read(async (sql) => {
        const { days, loggedSpan } = get();
        const oldest = days?.[days.length - 1];
        if (!days || !oldest || oldest.date === loggedSpan?.start) return;
        const older = await readListed(
          sql,
          { ...ALL_DAYS, end: shiftDay(oldest.date, -1) },
          PAGE_SIZE,
        );
        set({ days: [...days, ...older] });
      }),

    readMonth: (dayInMonth) =>
      read(async (sql) => {
        const month = monthOf(dayInMonth);
        set({ month: { ...month, days: await readListed(sql, month, rangeLength(month)) } });
      }),
  };
});
