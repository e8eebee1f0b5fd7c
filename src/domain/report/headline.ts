import { weekdayAndDay } from '../../lib/dayLabels';
import { rangeLength } from '../../lib/days';
import type { DayRange, Entry } from '../../types/diary';
import type { EarlierDays, Headline, HeadlineLine } from '../../types/report';
import { isAnswered } from '../card/answerRules';
import { HIGH_RATING, timesSign } from './dayCells';
import { titleOf, type Tracked } from './itemNames';
import { dayName, dayNames, entriesIn, WEEK, weekdayRange } from './periods';

type Finding = Pick<HeadlineLine, 'text' | 'emphasis'>;

/** More dates than a week's would crowd the line, and the table marks them all. */
function daysOf(answers: Entry[], periodLength: number): string {
  const dates = answers.map((answer) => answer.date);
  if (dates.length <= WEEK) return dayNames(dates, periodLength);
  return `${dates.length} days, last ${dayName(dates.at(-1)!, periodLength)}`;
}

function actedOn(answers: Entry[], periodLength: number): Finding | null {
  const acted = answers.filter((answer) => answer.acted);
  if (acted.length === 0) return null;
  const text =
    periodLength <= WEEK
      ? acted.map(({ date, count }) => weekdayAndDay(date) + timesSign(count)).join(', ')
      : daysOf(acted, periodLength);
  return { text, emphasis: 'flagged' };
}

function highestUrge(answers: Entry[], periodLength: number): Finding | null {
  const highest = Math.max(0, ...answers.map((answer) => answer.value!));
  if (highest === 0) return null;
  const peaks = answers.filter((answer) => answer.value === highest);
  return {
    text: `${highest} on ${daysOf(peaks, periodLength)}`,
    emphasis: highest >= HIGH_RATING ? 'flagged' : 'plain',
  };
}

const KINDS = {
  target: { find: actedOn, quietAnswer: 'No' },
  urge: { find: highestUrge, quietAnswer: '0' },
};

/** An item left blank must never read as all clear. */
function nothingFound(quietAnswer: string, answered: number, periodLength: number): Finding {
  if (answered === 0) return { text: 'not answered', emphasis: 'plain' };
  if (periodLength === 1) return { text: quietAnswer, emphasis: 'quiet' };
  const days =
    ['the 1 answered day', 'both answered days'][answered - 1] ?? `all ${answered} answered days`;
  return { text: `${quietAnswer} on ${days}`, emphasis: 'quiet' };
}

function linesIn(range: DayRange, items: Tracked[], which: 'all' | 'found'): Headline {
  const periodLength = rangeLength(range);
  const linesOf = (kind: keyof typeof KINDS) =>
    items.flatMap((one): HeadlineLine[] => {
      if (one.item.kind !== kind) return [];
      const answers = entriesIn(range, one.entries).filter(isAnswered);
      const found = KINDS[kind].find(answers, periodLength);
      if (!found && which === 'found') return [];
      const finding = found ?? nothingFound(KINDS[kind].quietAnswer, answers.length, periodLength);
      return [
        {
          itemId: one.item.id,
          title: titleOf(one, range),
          ...finding,
          hasHappened: found !== null,
        },
      ];
    });
  return { behaviors: linesOf('target'), urges: linesOf('urge') };
}

export function headlineOf(items: Tracked[], range: DayRange): Headline {
  return linesIn(range, items, 'all');
}

export function earlierDays(items: Tracked[], range: DayRange): EarlierDays | null {
  const lines = linesIn(range, items, 'found');
  if (lines.behaviors.length + lines.urges.length === 0) return null;
  return { ...range, ...lines, dates: weekdayRange(range) };
}
