import { monthAndDay } from '../../../lib/dayLabels';
import { slicesOf } from '../../../lib/lists';
import type { DayStatus } from '../../../types/diary';
import type { Mark, ReportDay } from '../../../types/report';
import { markPaths, type Marked } from '../markPaths';
import { WEEK } from '../periods';
import { html, type Markup } from './markup';

export const MARKS = { width: 350, height: 12 };
const DATE_WIDTH = 44;

export const STATUS_MARKS: Record<DayStatus, Marked> = {
  complete: { mark: 'dot', level: null, emphasis: 'quiet' },
  draft: { mark: 'halfRing', level: null, emphasis: 'strong' },
  missing: { mark: 'ring', level: null, emphasis: 'strong' },
};

function pathsOf(cells: Marked[], max: number, width: number): Markup[] {
  return Object.entries(markPaths(cells, max, width, MARKS.height))
    .filter(([, path]) => path !== '')
    .map(([paint, path]) => html`<path class="${paint}" d="${path as string}"/>`);
}

/** One mark, for the legend. */
export function sampleMark(mark: Mark, emphasis: Marked['emphasis'], level = 1): Markup {
  const { height } = MARKS;
  return html`<svg aria-hidden="true" width="10" height="${height}">${pathsOf([{ mark, emphasis, level }], 1, 10)}</svg>`;
}

/** Draws rows of `dayCount` marks, with a faint line before each of the 7-day tables' first days. */
export function markCells(dayCount: number): (cells: Marked[], max: number) => Markup {
  const { width, height } = MARKS;
  const weekLines = Array.from(
    { length: Math.ceil(dayCount / WEEK) },
    (_, week) => `M${((week * WEEK * width) / dayCount).toFixed(1)} -2V${height}`,
  ).join('');
  return (cells, max) =>
    html`<td class="marks"><svg role="img" aria-label="A mark for each day" viewBox="0 -2 ${width} ${height + 2}"><path class="weeks" d="${weekLines}"/>${pathsOf(cells, max, width)}</svg></td>`;
}

export function markHeader(days: ReportDay[]): Markup {
  const dayWidth = MARKS.width / days.length;
  const daysPerDate = WEEK * Math.ceil(DATE_WIDTH / (WEEK * dayWidth));
  const dates = slicesOf(days, daysPerDate)
    .filter((span) => span.length * dayWidth >= DATE_WIDTH - 4)
    .map(
      (span) =>
        html`<span style="width:${((100 * span.length) / days.length).toFixed(2)}%">${monthAndDay(span[0]!.date)}</span>`,
    );
  return html`<th scope="col" class="marks"><div>${dates}</div></th>`;
}
