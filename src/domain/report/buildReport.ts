import { isWithin } from '../../lib/days';
import { groupBy } from '../../lib/lists';
import type { Day, DayRange, Item, ItemKind } from '../../types/diary';
import type {
  Coverage,
  PreviousOnly,
  Report,
  ReportDay,
  ReportRequest,
  ReportRow,
  ReportSection,
  ReportSource,
} from '../../types/report';
import { isShownEntry } from '../card/cardRules';
import { cardChanges } from './cardChanges';
import { AXES, dayCells } from './dayCells';
import { earlierDays, headlineOf } from './headline';
import { itemFigures, KIND_FIGURES, periodOf } from './itemFigures';
import { titleOf, tracked, withKind, type Tracked } from './itemNames';
import {
  coverageChange,
  coverageOf,
  dayName,
  earlierRange,
  entriesIn,
  reportDays,
} from './periods';
import { previousRange } from './rangeRules';
import { weeklyTables } from './weeklyTables';

const KINDS = Object.keys(KIND_FIGURES) as ItemKind[];

/** The period, the one before it and the earlier days of the last week, as one span. */
export function daysToRead(request: ReportRequest): DayRange {
  const { start } = previousRange(request.range);
  const earlier = earlierRange(request);
  return {
    start: earlier && earlier.start < start ? earlier.start : start,
    end: request.range.end,
  };
}

function trackedItems(source: ReportSource): Tracked[] {
  const entries = entriesIn(daysToRead(source), source.entries).filter(isShownEntry);
  const items = KINDS.flatMap((kind) => source.items.filter((item) => item.kind === kind));
  return tracked(
    items,
    groupBy(entries, (entry) => entry.itemId),
  );
}

function rowOf(one: Tracked, days: ReportDay[], current: Coverage, previous: Coverage): ReportRow {
  const { id: itemId, kind } = one.item;
  const entries = entriesIn(current, one.entries);
  const cells = dayCells(kind, days, entries);
  const before = periodOf(entriesIn(previous, one.entries), previous);
  const figures = itemFigures(kind, periodOf(entries, current), before);
  const title = titleOf(one, current);
  const oldTitle = before.answers.length > 0 ? titleOf(one, previous) : title;
  if (oldTitle !== title)
    figures.details.push({ term: 'Recorded as', current: title, previous: oldTitle, change: '' });
  return { itemId, kind, title, cells, axis: AXES[kind](cells), ...figures };
}

function sectionsOf(rows: ReportRow[]): ReportSection[] {
  return [...groupBy(rows, (row) => row.kind)].map(([kind, kindRows]) => {
    const { title, caption } = KIND_FIGURES[kind];
    return { kind, title, caption, rows: kindRows };
  });
}

function previousOnly(one: Tracked, previous: Coverage): PreviousOnly[] {
  const period = periodOf(entriesIn(previous, one.entries), previous);
  if (period.answers.length === 0) return [];
  const { spoken } = KIND_FIGURES[one.item.kind].measure(period).figure;
  return [{ itemId: one.item.id, text: `${withKind(titleOf(one, previous), one)} ${spoken}` }];
}

/** Everything that the Reports tab and the document show. They only lay it out. */
export function buildReport(source: ReportSource): Report {
  const { range, today } = source;
  const before = previousRange(range);
  const [days, daysBefore] = [reportDays(range, source), reportDays(before, source)];
  const [current, previous] = [coverageOf(range, days), coverageOf(before, daysBefore)];
  const nameDay = (day: Day) => dayName(day, days.length);

  const items = trackedItems(source);
  const hasRow = ({ entries }: Tracked) => isWithin(range, entries.at(-1)?.date ?? null);
  // With no card in the period, the headline still says what went unanswered.
  const wasAsked = ({ archived, createdAt }: Item) =>
    !archived && (range.end === today || createdAt.slice(0, 10) <= range.end);
  const inHeadline = items.filter((one) => hasRow(one) || wasAsked(one.item));
  const sections = sectionsOf(
    items.filter(hasRow).map((one) => rowOf(one, days, current, previous)),
  );

  const earlier = earlierRange(source);
  const loggedDays = [...daysBefore, ...days]
    .filter((day) => day.status !== 'missing')
    .map((day) => day.date);
  const chains = source.chains.filter((chain) => isWithin(range, chain.date));

  return {
    days,
    current,
    previous,
    coverageChange: coverageChange(current, previous),
    earlier: earlier && earlierDays(items, earlier),
    headline: headlineOf(inHeadline, range),
    sections,
    previousOnly: items.filter((one) => !hasRow(one)).flatMap((one) => previousOnly(one, previous)),
    cardChanges: cardChanges(items, { range, loggedDays, nameDay }),
    weeks: weeklyTables(days, sections, items),
    chains: chains.filter((chain) => chain.status === 'complete'),
    draftChains: chains.filter((chain) => chain.status === 'draft'),
  };
}
