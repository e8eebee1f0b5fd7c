import { monthAndDay, shortWeekday } from '../../../lib/dayLabels';
import { RATING_MAX } from '../../../lib/limits';
import { slicesOf } from '../../../lib/lists';
import type { DayStatus } from '../../../types/diary';
import type { ReportDay } from '../../../types/report';
import { HIGH_RATING } from '../dayCells';
import { markPaths, type Marked } from '../markPaths';
import { WEEK } from '../periods';
import { html, type Markup } from './markup';
import { shareOf } from './pageFit';

export const MARKS = { width: 350, height: 12 };
const DATE_WIDTH = 44;
const WEEKDAY_WIDTH = 23;

export const STATUS_MARKS: Record<DayStatus, Marked> = {
  complete: { mark: 'dot', level: null, emphasis: 'quiet' },
  draft: { mark: 'halfRing', level: null, emphasis: 'strong' },
  missing: { mark: 'none', level: null, emphasis: 'quiet' },
};

function pathsOf(cells: Marked[], max: number, width: number): Markup[] {
  return Object.entries(markPaths(cells, max, width, MARKS.height))
    .filter(([, path]) => path !== '')
    .map(([paint, path]) => html`<path class="${paint}" d="${path as string}"/>`);
}

const KEYS: [Marked, string][] = [
  [{ mark: 'dash', level: 0, emphasis: 'quiet' }, '0 or No'],
  [{ mark: 'bar', level: 0.5, emphasis: 'plain' }, 'rating, amount'],
  [{ mark: 'bar', level: 1, emphasis: 'strong' }, `${HIGH_RATING}–${RATING_MAX}`],
  [{ mark: 'dot', level: 1, emphasis: 'flagged' }, 'acted on'],
  [STATUS_MARKS.complete, 'logged, taken, used'],
  [STATUS_MARKS.draft, 'draft, partial'],
  [{ mark: 'ring', level: 0, emphasis: 'strong' }, 'not taken'],
];

export const MARK_LEGEND = html`<p class="legend keys">${KEYS.map(
  ([mark, words]) =>
    html`<span><svg aria-hidden="true" width="10" height="${MARKS.height}">${pathsOf([mark], 1, 10)}</svg>${words} </span>`,
)}<span>gap: no answer </span></p>`;

/** Draws rows of `dayCount` marks, with a faint line before each of the 7-day tables' first days. */
export function markCells(dayCount: number): (cells: Marked[], max: number) => Markup {
  const { width, height } = MARKS;
  const weekLines = Array.from(
    { length: Math.ceil(dayCount / WEEK) },
    (_, week) => `M${((week * WEEK * width) / dayCount).toFixed(1)} -1V${height}`,
  ).join('');
  return (cells, max) =>
    html`<td class="marks"><svg role="img" aria-label="A mark for each day" viewBox="0 -1 ${width} ${height + 1}"><path class="weeks" d="${weekLines}"/>${pathsOf(cells, max, width)}</svg></td>`;
}

function weekday({ date }: ReportDay): Markup {
  return html`<small>${shortWeekday(date).slice(0, 2)} </small>`;
}

export function markHeader(days: ReportDay[]): Markup {
  const dayWidth = MARKS.width / days.length;
  const daysPerDate = WEEK * Math.ceil(DATE_WIDTH / (WEEK * dayWidth));
  const dates = slicesOf(days, daysPerDate)
    .filter((span) => span.length * dayWidth >= DATE_WIDTH - 4)
    .map(
      (span) =>
        html`<span style="width:${shareOf(span.length, days.length)}">${monthAndDay(span[0]!.date)} </span>`,
    );
  return html`<th scope="col" class="marks"><div>${dates}</div>${dayWidth >= WEEKDAY_WIDTH && html`<div>${days.map(weekday)}</div>`}</th>`;
}
