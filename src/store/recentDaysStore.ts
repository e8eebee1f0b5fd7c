import { withDatabase } from '../data/db/connection';
import {
  readLoggedSpan,
  readStatuses,
  readUsedSkillIds,
} from '../data/repositories/cardRepository';
import { RECENT_SKILL_DAYS } from '../domain/card/skillGroups';
import { rangeEndingOn } from '../lib/days';
import type { RecentDays } from '../types/card';
import { attemptOrNotify } from './attempt';
import { useClockStore } from './clockStore';
import { createDiaryStore } from './diaryLifetime';

/** What a card shows of the days around it. */
interface RecentDaysState {
  /** Null until the first read succeeds. */
  recent: RecentDays | null;
  refresh: () => Promise<void>;
}

export const useRecentDaysStore = createDiaryStore<RecentDaysState>((set) => ({
  recent: null,
  refresh: () =>
    attemptOrNotify('read', () =>
      withDatabase(async (sql) => {
        const range = rangeEndingOn(useClockStore.getState().today, RECENT_SKILL_DAYS);
        const [span, statuses, skillIds] = await Promise.all([
          readLoggedSpan(sql),
          readStatuses(sql, range),
          readUsedSkillIds(sql, range),
        ]);
        set({ recent: { firstDay: span?.start ?? null, statuses, skillIds } });
      }),
    ),
}));
