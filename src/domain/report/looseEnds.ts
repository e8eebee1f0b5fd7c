import { monthAndDay } from '../../lib/dayLabels';
import { isWithin } from '../../lib/days';
import { counted } from '../../lib/text';
import type { ChainForm } from '../../types/chain';
import type { Chain, Day } from '../../types/diary';
import type { DocumentOptions, Report, ReportRequest } from '../../types/report';
import { chainTitle } from '../chains/chainWording';
import { daysToRead } from './buildReport';

export type ChainName = Pick<Chain, 'id' | 'title' | 'date'>;

/** What needs a look before a report is handed over. */
export interface LooseEnds {
  unsavedDays: Day[];
  draftDays: Day[];
  missingDays: Day[];
  unsavedChains: ChainName[];
  draftChains: ChainName[];
}

interface UnsavedWork {
  days: Day[];
  chains: ChainForm[];
}

/** Unsaved work counts wherever saving it would change the report. */
export function looseEndsOf(
  report: Report,
  request: ReportRequest,
  unsaved: UnsavedWork,
): LooseEnds {
  const { range, today, isCustom } = request;
  // Saving today's card on the session day brings today into the period.
  const daysThatCount = { start: daysToRead(request).start, end: isCustom ? range.end : today };
  const savedInRange = new Set([...report.chains, ...report.draftChains].map(({ id }) => id));
  const unsavedChains = unsaved.chains.filter(
    ({ id, date }) => savedInRange.has(id) || isWithin(range, date),
  );
  const unsavedDays = unsaved.days.filter((day) => isWithin(daysThatCount, day));
  return {
    unsavedDays,
    draftDays: report.current.draftDays,
    missingDays: report.days
      .filter((day) => day.status === 'missing' && !day.isBeforeFirstCard)
      .map((day) => day.date),
    unsavedChains,
    draftChains: report.draftChains,
  };
}

/** Unsaved work comes first, as the report cannot show it. */
const NOUNS: Record<keyof LooseEnds, string> = {
  unsavedDays: 'unsaved day',
  unsavedChains: 'unsaved chain',
  draftDays: 'draft day',
  missingDays: 'missing day',
  draftChains: 'draft chain',
};

export function hasUnsavedWork({ unsavedDays, unsavedChains }: LooseEnds): boolean {
  return unsavedDays.length + unsavedChains.length > 0;
}

/** Null when there are none. */
export function wordLooseEnds(looseEnds: LooseEnds): string | null {
  const parts = (Object.keys(NOUNS) as (keyof LooseEnds)[])
    .filter((kind) => looseEnds[kind].length > 0)
    .map((kind) => counted(looseEnds[kind].length, NOUNS[kind]));
  return parts.join(', ') || null;
}

export function wordIncluded(
  options: Pick<DocumentOptions, 'includeNotes' | 'includeChains'>,
): string {
  const state = (isIncluded: boolean) => (isIncluded ? 'in' : 'out');
  return `Notes ${state(options.includeNotes)}, chains ${state(options.includeChains)}`;
}

export function datedChainTitle(chain: ChainName): string {
  return chain.date ? `${monthAndDay(chain.date)}: ${chainTitle(chain)}` : chainTitle(chain);
}
