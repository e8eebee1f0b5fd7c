import { daysIn, isWithin } from '../../lib/days';
import { groupBy } from '../../lib/lists';
import { counted } from '../../lib/text';
import type { StoredChain } from '../../types/chain';
import type { Day, DayCard, DayRange, Entry, Item, ItemKind } from '../../types/diary';
import type { ComparisonRow, Coverage, Report, Trend } from '../../types/report';
import { isAnswered } from '../card/answerRules';
import { isShownEntry } from '../card/cardRules';
import { wordCoverageChange, wordFigures } from './figureWording';
import { highlights } from './highlights';
import { itemFigures } from './itemFigures';
import { labelUses } from './labelUses';
import { bothPeriodsOf, previousRange } from './rangeRules';
import { weeklyTables } from './weeklyTables';

const SECTION_ORDER: ItemKind[] = ['target', 'urge', 'emotion', 'skill', 'medication'];

export interface ReportSource {
  range: DayRange;
  today: Day;
  /** The date of the diary's first card. */
  firstDay: Day | null;
  /** In display order. */
  items: Item[];
  dayCards: DayCard[];
  /** In date order. */
  entries: Entry[];
  chains: StoredChain[];
}

function coverageOf(range: DayRange, cards: Map<Day, DayCard>): Coverage {
  const days = daysIn(range);
  const missingDays = days.filter((day) => !cards.has(day));
  const draftDays = days.filter((day) => cards.get(day)?.status === 'draft');
  const logged = days.length - missingDays.length;
  return { ...range, length: days.length, logged, missingDays, draftDays };
}

function coverageNote({ missingDays }: Coverage, { today, firstDay }: ReportSource): string | null {
  const early = missingDays.filter((day) => day !== today && (firstDay === null || day < firstDay));
  const parts = [
    missingDays.includes(today) && 'today',
    early.length > 0 && `${counted(early.length, 'day')} before the first card`,
  ].filter(Boolean);
  return parts.length > 0 ? `The missing days include ${parts.join(' and ')}.` : null;
}

function trendOf({ itemId, title, figures }: ComparisonRow, entries: Entry[], days: Day[]): Trend {
  const values = new Map(entries.map((entry) => [entry.date, entry.value]));
  return { itemId, kind: figures.kind, title, values: days.map((day) => values.get(day) ?? null) };
}

/** Everything that the summary, the charts and the document show. They only render it. */
export function buildReport(source: ReportSource): Report {
  const { range, items } = source;
  const days = daysIn(range);
  const cards = new Map(source.dayCards.map((card) => [card.date, card]));
  const current = coverageOf(range, cards);
  const previous = coverageOf(previousRange(range), cards);

  const bothPeriods = bothPeriodsOf(range);
  const shown = source.entries.filter((e) => isWithin(bothPeriods, e.date) && isShownEntry(e));
  const entriesByItem = groupBy(shown, (entry) => entry.itemId);

  const rows = items.flatMap(({ id, kind }): ComparisonRow[] => {
    const entries = entriesByItem.get(id) ?? [];
    const answers = entries.filter(isAnswered);
    if (answers.length === 0) return [];
    const answersIn = (period: Coverage) => ({
      answers: answers.filter((entry) => isWithin(period, entry.date)),
      loggedDays: period.logged,
    });
    const figures = itemFigures(kind, answersIn(current), answersIn(previous));
    const words = wordFigures(figures, { current, previous });
    return [{ itemId: id, ...labelUses(entries), figures, ...words }];
  });
  const rowsOf = (kind: ItemKind) => rows.filter((row) => row.figures.kind === kind);

  return {
    days,
    current,
    previous,
    coverageChange: wordCoverageChange(current, previous),
    coverageNote: coverageNote(current, source),
    highlights: highlights(rowsOf('target'), rowsOf('urge')),
    sections: SECTION_ORDER.map((kind) => ({ kind, rows: rowsOf(kind) })).filter(
      (section) => section.rows.length > 0,
    ),
    trends: [...rowsOf('urge'), ...rowsOf('emotion')]
      .filter((row) => row.figures.current.answered > 0)
      .map((row) => trendOf(row, entriesByItem.get(row.itemId) ?? [], days)),
    weeks: weeklyTables(days, items, cards, shown),
    chains: source.chains.filter(
      (chain) => chain.status === 'complete' && isWithin(range, chain.date),
    ),
  };
}
