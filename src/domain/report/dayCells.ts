import { RATING_MAX, USEFULNESS_MAX } from '../../lib/limits';
import { formatNumber } from '../../lib/text';
import type { Answer, Entry, ItemKind, MedStatus } from '../../types/diary';
import type { Axis, DayCell, Emphasis, ReportDay } from '../../types/report';
import { isAnswered } from '../card/answerRules';
import { MED_WORDS, wordActed, wordAnswer } from '../card/answerWording';

export const HIGH_RATING = 4;
export const USED_SIGN = '✓';
const AXIS_STEPS_MAX = 5;

const BLANK = { text: '', level: null, mark: 'none', emphasis: 'quiet' } as const;
const NO_CARD: DayCell = { ...BLANK, state: 'noCard', spoken: 'no card' };
const NOT_ON_CARD: DayCell = { ...BLANK, state: 'notOnCard', spoken: 'not on the card' };
const NOT_USED: DayCell = { ...BLANK, state: 'unanswered', spoken: 'not checked' };
const NOT_ANSWERED: DayCell = { ...NOT_USED, text: '–', spoken: 'not answered' };

/** An unchecked skill has none. */
export function hasEntry(cell: DayCell): boolean {
  return cell.state === 'answered' || cell === NOT_ANSWERED;
}

type Look = Pick<DayCell, 'text' | 'level' | 'mark' | 'emphasis'>;

const MEDICATION_LOOKS: Record<MedStatus, Look> = {
  missed: { text: MED_WORDS.missed, level: 0, mark: 'ring', emphasis: 'strong' },
  partial: { text: MED_WORDS.partial, level: 1, mark: 'halfRing', emphasis: 'strong' },
  taken: { text: MED_WORDS.taken, level: 2, mark: 'dot', emphasis: 'quiet' },
};

function numberLook(level: number, emphasis: Emphasis): Look {
  const text = String(level);
  if (level === 0) return { text, level, mark: 'dash', emphasis: 'quiet' };
  return { text, level, mark: 'bar', emphasis };
}

export function timesSign(count: number | null): string {
  return count !== null && count > 1 ? ` ×${count}` : '';
}

const LOOKS: Record<ItemKind, (answer: Answer) => Look> = {
  target: ({ acted, count }) =>
    acted
      ? {
          text: wordActed(true) + timesSign(count),
          level: count ?? 1,
          mark: 'dot',
          emphasis: 'flagged',
        }
      : { text: wordActed(false), level: 0, mark: 'dash', emphasis: 'quiet' },
  urge: ({ value }) => numberLook(value!, value! >= HIGH_RATING ? 'flagged' : 'plain'),
  emotion: ({ value }) => numberLook(value!, value! >= HIGH_RATING ? 'strong' : 'plain'),
  amount: ({ amount }) => numberLook(amount!, 'plain'),
  medication: ({ medStatus }) => MEDICATION_LOOKS[medStatus!],
  skill: ({ value }) => ({
    text: value === null ? USED_SIGN : `${USED_SIGN} ${value}/${USEFULNESS_MAX}`,
    level: 1,
    mark: 'dot',
    emphasis: 'plain',
  }),
};

/** A cell for each day, from one item's entries on those days. Equal answers share one cell. */
export function dayCells(kind: ItemKind, days: ReportDay[], entries: Entry[]): DayCell[] {
  const made = new Map<unknown, DayCell>();
  // Unchecked skills are not stored, so a skill is on every card.
  const absent = kind === 'skill' ? NOT_USED : NOT_ON_CARD;
  let next = 0;

  return days.map(({ date, status }) => {
    const entry = entries[next];
    if (entry?.date !== date) return status === 'missing' ? NO_CARD : absent;
    next += 1;
    const key = entry.value ?? entry.amount ?? entry.count ?? entry.medStatus ?? entry.acted;
    let cell = made.get(key);
    if (!cell) {
      cell = isAnswered(entry)
        ? { state: 'answered', spoken: wordAnswer(kind, entry), ...LOOKS[kind](entry) }
        : NOT_ANSWERED;
      made.set(key, cell);
    }
    return cell;
  });
}

/** From 0 to a round number, in whole steps of 1, 2 or 5 times a power of ten. */
function scaleUpTo(highest: number): Pick<Axis, 'max' | 'ticks'> {
  const top = Math.max(1, highest);
  const power = 10 ** Math.max(0, Math.floor(Math.log10(top / AXIS_STEPS_MAX)));
  const step = power * ([1, 2, 5].find((size) => size * power * AXIS_STEPS_MAX >= top) ?? 10);
  const steps = Math.ceil(top / step);
  const ticks = Array.from({ length: steps + 1 }, (_, index) => formatNumber(index * step));
  return { max: steps * step, ticks };
}

const scaleOf = (cells: DayCell[]) => scaleUpTo(Math.max(...cells.map((cell) => cell.level ?? 0)));
const ratingAxis = (): Axis => ({ caption: 'The day’s highest', ...scaleUpTo(RATING_MAX) });

export const AXES: Record<ItemKind, (cells: DayCell[]) => Axis> = {
  target: (cells) => ({ caption: 'Times a day', ...scaleOf(cells) }),
  urge: ratingAxis,
  emotion: ratingAxis,
  amount: (cells) => ({ caption: 'Each day’s amount', ...scaleOf(cells) }),
  medication: () => ({
    caption: 'Taken',
    max: 2,
    ticks: [MED_WORDS.missed, MED_WORDS.partial, MED_WORDS.taken],
  }),
  skill: () => ({ caption: 'Days used', max: 1, ticks: ['', 'Used'] }),
};
