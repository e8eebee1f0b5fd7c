import { dateWithYear, monthAndDay, shortDate } from '../../lib/dayLabels';
import { rangeLength } from '../../lib/days';
import type { CardLine } from '../../types/card';
import { ITEM_KINDS, type Day, type Entry, type ItemKind } from '../../types/diary';
import { isAnswered } from './answerRules';
import { RATING_SCALE, wordScale } from './answerWording';

// A number stays on one line with its meaning.
const RATING_PROMPT = `At its highest: ${wordScale(RATING_SCALE).replace(/(\d) /g, '$1\u00A0')}`;

export const SECTION_PROMPTS: Record<ItemKind, string> = {
  emotion: RATING_PROMPT,
  urge: RATING_PROMPT,
  target: 'Did you act on it?',
  skill: 'Tap the ones you used',
  amount: 'How much, or how many?',
  medication: 'Did you take it?',
};

const BLANK_WORDS: Record<ItemKind, { one: string; all: string }> = {
  emotion: { one: 'emotion', all: 'all emotions' },
  urge: { one: 'urge', all: 'all urges' },
  target: { one: 'behavior', all: 'all behaviors' },
  skill: { one: 'skill', all: 'all skills' },
  amount: { one: 'amount', all: 'all amounts' },
  medication: { one: 'medication', all: 'all medication' },
};

/** Further back than this, a date needs its year more than its weekday. */
const WEEKDAY_DAYS = 180;

export function cardTitle(date: Day, today: Day): string {
  if (date === today) return `Today, ${monthAndDay(date)}`;
  const isNear = rangeLength({ start: date, end: today }) <= WEEKDAY_DAYS;
  return isNear ? shortDate(date) : dateWithYear(date);
}

/** Says how far a card is from today, so that it is not taken for today's. */
export function wordOtherDay(date: Day, today: Day): string {
  const daysBack = rangeLength({ start: date, end: today }) - 1;
  if (daysBack < 0) return 'A card dated after today';
  return daysBack === 1 ? 'Yesterday’s card' : `Card from ${daysBack} days ago`;
}

/** The small line under an item's name in the editor. */
export function lineHint({
  renamedTo,
  beganOn,
  isArchived,
  isAddedSince,
}: CardLine): string | null {
  if (isArchived) return 'archived';
  if (renamedTo !== null) return `now ${renamedTo}`;
  if (beganOn !== null) return `from ${monthAndDay(beganOn)}`;
  return isAddedSince ? 'added since' : null;
}

/** Null when everything was answered. A name that two kinds share says which is meant. */
export function wordLeftBlank(entries: Entry[]): string | null {
  const isShared = (entry: Entry) =>
    entries.some((other) => other !== entry && other.labelSnapshot === entry.labelSnapshot);
  const names = ITEM_KINDS.flatMap((kind) => {
    const asked = entries.filter((entry) => entry.kindSnapshot === kind);
    const blank = asked.filter((entry) => !isAnswered(entry));
    const { one, all } = BLANK_WORDS[kind];
    if (blank.length > 1 && blank.length === asked.length) return all;
    return blank.map((entry) => entry.labelSnapshot + (isShared(entry) ? ` (${one})` : ''));
  });
  return names.length > 0 ? `Left blank: ${names.join(', ')}` : null;
}
