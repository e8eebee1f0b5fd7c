import { withDatabase, type Sql } from '../data/db/connection';
import { ALL_DAYS, readLoggedSpan } from '../data/repositories/cardRepository';
import { readNextCardDay, readOutlines } from '../data/repositories/historyRepository';
import type { ListedDay, Listing } from '../domain/history/historyRules';
import { isWithin, monthOf, shiftDay } from '../lib/days';
import { excerptOf } from '../lib/excerpt';
import type { Day, DayRange } from '../types/diary';
import { attempt } from './attempt';
import { mayOpenCard } from './cardStore';
import { useClockStore } from './clockStore';
import { createDiaryStore } from './diaryLifetime';

const PAGE_SIZE = 30;
const EXCERPT_LENGTH = 90;

interface HistoryState {
  /** Any day of the calendar's month. Null follows today. */
  chosenMonth: Day | null;
  /** Null until the first read succeeds. */
  listing: Listing | null;
  failure: string | null;
  chooseMonth: (month: Day | null) => Promise<void>;
  refresh: () => Promise<void>;
  readOlder: () => Promise<void>;
}

/** What is behind Pro never leaves the store. */
async function readDays(sql: Sql, range: DayRange, limit?: number): Promise<ListedDay[]> {
  const outlines = await readOutlines(sql, range, limit);
  return outlines.map(({ noteStart, ...card }) =>
    mayOpenCard(card.date)
      ? { ...card, noteExcerpt: excerptOf(noteStart, EXCERPT_LENGTH) }
      : { date: card.date, status: 'behindPro' },
  );
}

function readBefore(sql: Sql, date: Day, limit: number): Promise<ListedDay[]> {
  return readDays(sql, { ...ALL_DAYS, end: shiftDay(date, -1) }, limit);
}

async function readListing(sql: Sql, month: DayRange, olderCount: number): Promise<Listing> {
  // After travel west a card may be dated tomorrow, even in the next month.
  const end = month.end < useClockStore.getState().today ? month.end : ALL_DAYS.end;
  const [inMonth, older, nextCardDay, loggedSpan] = await Promise.all([
    readDays(sql, { ...month, end }),
    readBefore(sql, month.start, olderCount),
    readNextCardDay(sql, end),
    readLoggedSpan(sql),
  ]);
  return { month, days: [...inMonth, ...older], nextCardDay, loggedSpan };
}

export const useHistoryStore = createDiaryStore<HistoryState>((set, get) => {
  async function read(job: (sql: Sql) => Promise<void>) {
    set({ failure: await attempt('read', () => withDatabase(job)) });
  }

  return {
    chosenMonth: null,
    listing: null,
    failure: null,

    chooseMonth(month) {
      const isPresent = month === null || isWithin(monthOf(month), useClockStore.getState().today);
      set({ chosenMonth: isPresent ? null : month });
      return get().refresh();
    },

    refresh: () =>
      read(async (sql) => {
        const { chosenMonth, listing } = get();
        const month = monthOf(chosenMonth ?? useClockStore.getState().today);
        // As many rows as before, so that coming back from a day keeps the place in the list.
        const shown = listing?.month.start === month.start ? listing.days : [];
        const olderCount = shown.filter((day) => day.date < month.start).length;
        set({ listing: await readListing(sql, month, Math.max(PAGE_SIZE, olderCount)) });
      }),

    async readOlder() {
      if (get().failure) return;
      await read(async (sql) => {
        const { listing } = get();
        const oldest = listing?.days[listing.days.length - 1];
        if (!listing || !oldest || oldest.date === listing.loggedSpan?.start) return;
        const older = await readBefore(sql, oldest.date, PAGE_SIZE);
        set({ listing: { ...listing, days: [...listing.days, ...older] } });
      });
    },
  };
});
