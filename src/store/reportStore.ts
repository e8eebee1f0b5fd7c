import { withDatabase, type Sql } from '../data/db/connection';
import { readDayCards, readEntries, readLoggedSpan } from '../data/repositories/cardRepository';
import { readChainsIn } from '../data/repositories/chainRepository';
import { readUnsaved, readUnsavedKeys } from '../data/repositories/unsavedRepository';
import { mayReportOn } from '../domain/access/accessRules';
import { buildReport, daysToRead } from '../domain/report/buildReport';
import { looseEndsOf, type LooseEnds } from '../domain/report/looseEnds';
import { periodInForce, periodProblem, rangeOf, type Period } from '../domain/report/rangeRules';
import { rangeEndingOn, sameRange } from '../lib/days';
import { prepareDocument } from '../services/print/printService';
import type { Day, DayRange } from '../types/diary';
import type { ReportPreset } from '../types/preferences';
import type { Report, ReportDocument } from '../types/report';
import { attempt, attemptOrNotify } from './attempt';
import { createDiaryStore } from './diaryLifetime';
import { useItemStore } from './itemStore';
import { usePrepStore } from './prepStore';
import { currentAccess, useProStore } from './proStore';
import { systemSheetGuard } from './systemSheetGuard';
import { startTiming } from './telemetryEvents';

type Delivery = 'print' | 'share';

interface Reading {
  report: Report;
  looseEnds: LooseEnds;
}

interface ReportState {
  /** As typed. */
  custom: DayRange;
  isAskingWeekday: boolean;
  reading: Reading | null;
  /** While true, `reading` may be out of date and must not be printed. */
  isReading: boolean;
  readFailure: string | null;
  /** The dates for which chains were switched on. */
  chainsOnFor: DayRange | null;
  sending: Delivery | null;
  choosePreset: (preset: ReportPreset) => void;
  askWeekday: (isAskingWeekday: boolean) => void;
  chooseWeekday: (weekday: number) => void;
  editCustom: (changes: Partial<DayRange>) => void;
  includeChains: (isIncluded: boolean) => void;
  refresh: () => Promise<void>;
  send: (how: Delivery, document: ReportDocument) => Promise<void>;
}

async function read(sql: Sql, period: Period, today: Day): Promise<Reading> {
  const todayHasCard =
    period.preset === 'session' &&
    (await readDayCards(sql, { start: today, end: today })).length > 0;
  const range = rangeOf(period, today, todayHasCard);
  const request = { range, today, isCustom: period.preset === 'custom' };
  const span = daysToRead(request);
  // Sent together, as each round trip to the browser's database costs more than its query.
  const [logged, dayCards, entries, chains, unsavedDays, unsavedChains] = await Promise.all([
    readLoggedSpan(sql),
    readDayCards(sql, span),
    readEntries(sql, span),
    readChainsIn(sql, range),
    readUnsavedKeys(sql, 'card'),
    readUnsaved(sql, 'chain'),
  ]);
  const { items } = useItemStore.getState();
  const firstDay = logged?.start ?? null;
  const report = buildReport({ ...request, items, firstDay, dayCards, entries, chains });
  const looseEnds = looseEndsOf(report, request, { days: unsavedDays, chains: unsavedChains });
  return { report, looseEnds };
}

export const useReportStore = createDiaryStore<ReportState>((set, get) => {
  let latestRead = 0;

  return {
    custom: rangeEndingOn(currentAccess().today, 7),
    isAskingWeekday: false,
    reading: null,
    isReading: false,
    readFailure: null,
    chainsOnFor: null,
    sending: null,

    choosePreset(reportPreset) {
      if (!mayReportOn(currentAccess(), reportPreset))
        return void useProStore.getState().offer('reports', () => get().choosePreset(reportPreset));
      const prep = usePrepStore.getState();
      if (reportPreset === 'session' && prep.sessionWeekday === null) return get().askWeekday(true);

      // A custom range starts from the one on screen.
      const shown = get().reading?.report.current;
      if (reportPreset === 'custom' && shown)
        set({ custom: { start: shown.start, end: shown.end } });
      prep.choose({ reportPreset });
      void get().refresh();
    },

    askWeekday: (isAskingWeekday) => set({ isAskingWeekday }),

    chooseWeekday(sessionWeekday) {
      set({ isAskingWeekday: false });
      usePrepStore.getState().choose({ sessionWeekday });
      get().choosePreset('session');
    },

    editCustom(changes) {
      set({ custom: { ...get().custom, ...changes } });
      void get().refresh();
    },

    includeChains: (isIncluded) =>
      set({ chainsOnFor: (isIncluded && get().reading?.report.current) || null }),

    async refresh() {
      const thisRead = ++latestRead;
      const access = currentAccess();
      const period = periodInForce(usePrepStore.getState(), get().custom, access);
      if (periodProblem(period, access.today))
        return set({ reading: null, isReading: false, readFailure: null });

      set({ isReading: true, readFailure: null });
      const stopTiming = startTiming('report');
      const readFailure = await attempt('read', async () => {
        const reading = await withDatabase((sql) => read(sql, period, access.today));
        if (thisRead !== latestRead) return;
        // Chains are the most private part, so each new period starts without them.
        const { chainsOnFor } = get();
        const staysOn = chainsOnFor && sameRange(chainsOnFor, reading.report.current);
        set({ reading, isReading: false, chainsOnFor: staysOn ? chainsOnFor : null });
      });
      stopTiming();
      if (readFailure && thisRead === latestRead)
        set({ reading: null, readFailure, isReading: false });
    },

    async send(how, document) {
      if (get().sending) return;
      set({ sending: how });
      const open = systemSheetGuard();
      await attemptOrNotify(how, async () => open(await prepareDocument(document, how)));
      set({ sending: null });
    },
  };
});
