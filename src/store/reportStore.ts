import { withDatabase, type Sql } from '../data/db/connection';
import { readDayCards, readEntries, readLoggedSpan } from '../data/repositories/cardRepository';
import { readChainsIn } from '../data/repositories/chainRepository';
import { mayReportOnAnyRange } from '../domain/access/accessRules';
import { buildReport } from '../domain/report/buildReport';
import {
  bothPeriodsOf,
  rangeFor,
  rangeProblem,
  type RangePreset,
} from '../domain/report/rangeRules';
import { prepareDocument } from '../services/print/printService';
import type { Day, DayRange } from '../types/diary';
import type { DocumentOptions, Report, ReportDocument } from '../types/report';
import { attempt } from './attempt';
import { createDiaryStore } from './diaryLifetime';
import { useItemStore } from './itemStore';
import { currentAccess, useProStore } from './proStore';
import { systemSheetGuard } from './systemSheetGuard';
import { startTiming } from './telemetryEvents';

interface ReportState {
  preset: RangePreset;
  /** As typed. */
  custom: DayRange;
  options: DocumentOptions;
  /** The charted items, kept from one range to the next. Null until the user chooses. */
  trendIds: string[] | null;
  report: Report | null;
  /** While true, `report` may be out of date and must not be printed. */
  isReading: boolean;
  readFailure: string | null;
  isSending: boolean;
  sendFailure: string | null;
  choosePreset: (preset: RangePreset) => void;
  editCustom: (changes: Partial<DayRange>) => void;
  setOptions: (changes: Partial<DocumentOptions>) => void;
  chooseTrends: (trendIds: string[]) => void;
  refresh: () => Promise<void>;
  send: (how: 'print' | 'share', document: ReportDocument) => Promise<void>;
}

async function readReport(sql: Sql, range: DayRange, today: Day): Promise<Report> {
  const bothPeriods = bothPeriodsOf(range);
  return buildReport({
    range,
    today,
    items: useItemStore.getState().items,
    firstDay: (await readLoggedSpan(sql))?.start ?? null,
    dayCards: await readDayCards(sql, bothPeriods),
    entries: await readEntries(sql, bothPeriods),
    chains: await readChainsIn(sql, range),
  });
}

let latestRead = 0;

export const useReportStore = createDiaryStore<ReportState>((set, get) => {
  /** Each new report starts without chains. */
  function startReport(changes: Partial<ReportState>) {
    set({ ...changes, report: null, options: { ...get().options, includeChains: false } });
    void get().refresh();
  }

  return {
    preset: 'week',
    custom: { start: '', end: '' },
    options: { name: '', topic: '', includeNotes: true, includeChains: false },
    trendIds: null,
    report: null,
    isReading: false,
    readFailure: null,
    isSending: false,
    sendFailure: null,

    choosePreset(preset) {
      const access = currentAccess();
      if (preset === get().preset) return;
      if (preset !== 'week' && !mayReportOnAnyRange(access)) {
        return void useProStore.getState().offer('reports');
      }
      // A custom range starts from the one on screen.
      startReport({ preset, custom: rangeFor(get().preset, get().custom, access.today) });
    },
    editCustom: (changes) => startReport({ custom: { ...get().custom, ...changes } }),
    setOptions: (changes) => set({ options: { ...get().options, ...changes } }),

    chooseTrends: (trendIds) => set({ trendIds }),

    async refresh() {
      const thisRead = ++latestRead;
      const access = currentAccess();
      const preset = mayReportOnAnyRange(access) ? get().preset : 'week';
      const range = rangeFor(preset, get().custom, access.today);
      if (rangeProblem(range, access.today)) return set({ report: null, isReading: false });

      const shown = get().report?.current;
      if (shown && (shown.start !== range.start || shown.end !== range.end))
        get().setOptions({ includeChains: false });
      set({ preset, isReading: true, readFailure: null, sendFailure: null });
      const stopTiming = startTiming('report');
      let report: Report | null = null;
      const readFailure = await attempt('read', async () => {
        report = await withDatabase((sql) => readReport(sql, range, access.today));
      });
      stopTiming();
      if (thisRead === latestRead) set({ report, readFailure, isReading: false });
    },

    async send(how, document) {
      if (get().isSending) return;
      set({ isSending: true, sendFailure: null });
      const open = systemSheetGuard();
      const sendFailure = await attempt(how, async () =>
        open(await prepareDocument(document, how)),
      );
      set({ isSending: false, sendFailure });
    },
  };
});
