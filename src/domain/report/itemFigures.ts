import { sumOf } from '../../lib/lists';
import { RATING_MAX, USEFULNESS_MAX } from '../../lib/limits';
import { counted } from '../../lib/text';
import type { Entry, ItemKind, MedStatus } from '../../types/diary';
import type { Coverage, Detail, Figure, ReportRow } from '../../types/report';
import { isAnswered } from '../card/answerRules';
import {
  average,
  changeInPoints,
  changeOfAverage,
  figureText,
  hundredthsIn,
  NO_FIGURE,
  share,
  type Measure,
} from './figures';
import { dayNames } from './periods';

/** One item's answers in one period, in date order. */
interface Period {
  answers: Entry[];
  /** The answers' ratings or amounts. */
  values: number[];
  coverage: Coverage;
}

interface KindFigures {
  title: string;
  caption: string;
  measure: (period: Period) => Measure;
  change: (now: Measure, before: Measure) => Figure;
  /** By term. Null where a period has nothing to say. */
  facts: Record<string, (period: Period) => string | null>;
}

const valueOf = (answer: Entry) => answer.value ?? answer.amount;
const actedIn = ({ answers }: Period) => answers.filter((answer) => answer.acted);
const dosesIn = ({ answers }: Period, status: MedStatus) =>
  answers.filter((answer) => answer.medStatus === status);

function datesOf(answers: Entry[], { coverage }: Period): string | null {
  if (answers.length === 0) return null;
  const dates = answers.map((answer) => answer.date);
  return dayNames(dates, coverage.length);
}

function extreme(pick: (...values: number[]) => number, period: Period): string | null {
  if (period.values.length === 0) return null;
  const value = pick(...period.values);
  const answers = period.answers.filter((answer) => valueOf(answer) === value);
  const isEveryDay = answers.length > 1 && answers.length === period.values.length;
  return `${value} on ${isEveryDay ? 'every answered day' : datesOf(answers, period)}`;
}

function timesInAll(period: Period): string | null {
  const acted = actedIn(period);
  if (acted.length === 0) return null;
  const total = sumOf(acted.map((answer) => answer.count ?? 1));
  const times = total === 1 ? 'once' : counted(total, 'time');
  return acted.some((answer) => answer.count === null) ? `at least ${times}` : times;
}

const AVERAGED = {
  caption: 'Average (days answered)',
  measure: ({ values }: Period) => average(values),
  change: changeOfAverage,
  facts: { Highest: (period: Period) => extreme(Math.max, period) },
};

/** In the report's order: behaviors and urges first. */
export const KIND_FIGURES: Record<ItemKind, KindFigures> = {
  target: {
    title: 'Behaviors',
    caption: 'Yes, of days answered',
    measure: (period) => share('Yes', actedIn(period).length, period.answers.length, 'answered'),
    change: changeInPoints,
    facts: { 'Acted on': (period) => datesOf(actedIn(period), period), 'In all': timesInAll },
  },
  urge: { ...AVERAGED, title: `Urges, 0–${RATING_MAX}` },
  emotion: { ...AVERAGED, title: `Emotions, 0–${RATING_MAX}` },
  amount: {
    ...AVERAGED,
    title: 'Amounts',
    facts: {
      ...AVERAGED.facts,
      Lowest: (period) => extreme(Math.min, period),
      'In all': ({ values }) => (values.length > 0 ? String(hundredthsIn(values) / 100) : null),
    },
  },
  medication: {
    title: 'Medication',
    caption: 'Taken, of days answered',
    measure: (period) =>
      share('taken', dosesIn(period, 'taken').length, period.answers.length, 'answered'),
    change: changeInPoints,
    facts: {
      'Partly taken': (period) => datesOf(dosesIn(period, 'partial'), period),
      'Not taken': (period) => datesOf(dosesIn(period, 'missed'), period),
    },
  },
  skill: {
    title: 'Skills',
    caption: 'Used, of days logged',
    measure: ({ answers, coverage }) => share('used', answers.length, coverage.logged, 'logged'),
    change: changeInPoints,
    facts: { 'Used on': (period) => datesOf(period.answers, period) },
  },
};

export function periodOf(entries: Entry[], coverage: Coverage): Period {
  const answers = entries.filter(isAnswered);
  return { answers, values: answers.map(valueOf).filter((value) => value !== null), coverage };
}

function compared(term: string, now: Measure, before: Measure, change: Figure): Detail {
  const [current, previous] = [figureText(now.figure), figureText(before.figure)];
  return { term, current, previous, change: figureText(change) };
}

function usefulness(now: Period, before: Period): Detail[] {
  if (now.values.length + before.values.length === 0) return [];
  const [current, previous] = [average(now.values), average(before.values)];
  const term = `Average usefulness, 0–${USEFULNESS_MAX} (days rated)`;
  return [compared(term, current, previous, changeOfAverage(current, previous))];
}

export function itemFigures(
  kind: ItemKind,
  now: Period,
  before: Period,
): Pick<ReportRow, 'current' | 'previous' | 'change' | 'details'> {
  const rules = KIND_FIGURES[kind];
  const [current, previous] = [rules.measure(now), rules.measure(before)];
  const change = rules.change(current, previous);
  const facts = Object.entries(rules.facts)
    .map(([term, word]) => ({
      term,
      current: word(now) ?? NO_FIGURE,
      previous: word(before) ?? NO_FIGURE,
      change: '',
    }))
    .filter((fact) => fact.current !== NO_FIGURE || fact.previous !== NO_FIGURE);
  const details = [
    compared(rules.caption, current, previous, change),
    ...(kind === 'skill' ? usefulness(now, before) : []),
    ...facts,
  ];
  return { current: current.figure, previous: previous.figure, change, details };
}
