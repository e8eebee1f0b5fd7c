import { dayNumber, shortWeekday, weekdayAndDay } from '../../../lib/dayLabels';
import { sumOf } from '../../../lib/lists';
import type { DayStatus } from '../../../types/diary';
import type { DayCell, ReportDay } from '../../../types/report';
import { html, labelled, paragraphsIn, passage, type Markup } from './markup';
import { LINE } from './pageFit';

const NOTE_LINE_LENGTH = 90;

const STATUS_REMARKS: Record<DayStatus, string> = {
  complete: '',
  draft: 'draft',
  missing: 'no card',
};

/** A long report has thousands of cells, but few different ones. */
const drawn = new WeakMap<DayCell, Markup>();

export function dayCellHtml(cell: DayCell): Markup {
  let markup = drawn.get(cell);
  if (!markup) {
    const { text, emphasis } = cell;
    if (emphasis === 'plain' || text === '') markup = html`<td>${text}</td>`;
    else if (emphasis === 'quiet') markup = html`<td class="quiet">${text}</td>`;
    else markup = html`<td><b class="${emphasis}">${text}</b></td>`;
    drawn.set(cell, markup);
  }
  return markup;
}

export function dayHeaders(days: ReportDay[]): Markup[] {
  return days.map(
    ({ date, status }) =>
      html`<th scope="col" class="day"><span>${shortWeekday(date)} </span>${dayNumber(date)} <small>${STATUS_REMARKS[status]}</small></th>`,
  );
}

const hasNote = ({ note }: ReportDay) => note.trim() !== '';

/** A column is too narrow for a note, so this row only points to them. */
export function notesRow(days: ReportDay[], after: Markup | false): Markup | false {
  if (!days.some(hasNote)) return false;
  const cells = days.map((day) => html`<td class="quiet">${hasNote(day) && 'below'}</td>`);
  return html`<tbody><tr class="notes"><th scope="row">Notes</th>${cells}${after}</tr></tbody>`;
}

/** Notes may run on over pages, so their height need only be roughly known. */
export function notesHeight(days: ReportDay[]): number {
  const paragraphs = days.flatMap(({ note }) => paragraphsIn(note));
  const lines = sumOf(paragraphs.map((text) => Math.ceil(text.length / NOTE_LINE_LENGTH)));
  return lines > 0 ? (lines + 1) * LINE : 0;
}

export function notesHtml(days: ReportDay[], ending: Markup | false): Markup | false {
  const notes = days
    .filter(hasNote)
    .map(({ date, note }) => labelled(weekdayAndDay(date), passage(note, ending)));
  return notes.length > 0 && html`<div class="daily">${notes}</div>`;
}
