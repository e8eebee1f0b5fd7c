import { monthAndDay, rangeWithYear, shortDate, shortWeekday } from '../../../lib/dayLabels';
import { groupBy } from '../../../lib/lists';
import type { Answer, ItemKind } from '../../../types/diary';
import type { Week, WeekCell, WeekDay, WeekRow } from '../../../types/report';
import { isAnswered } from '../../card/answerRules';
import {
  RATING_SCALE,
  STATUS_WORDS,
  USEFULNESS_SCALE,
  wordAnswer,
  wordScale,
} from '../../card/answerWording';
import { KIND_WORDS } from '../../items/itemWording';
import { html, passage, typed, type Markup } from './markup';
import { linesNeeded, pageSizedGroups } from './pageFit';

const LABEL_SHARE = 0.23;
const HIGH_RATING = 4;
const NOTE_START_LENGTH = 24;
const UNANSWERED_SIGN = '–';
const NOT_ON_CARD_SIGN = 'n/a';

export const LEGEND = html`<section class="legend whole"><h2>How to read the tables</h2>
<p><b>0</b> and <b>No</b> are answers. <b>${UNANSWERED_SIGN}</b> is unanswered, or a skill not checked. <b>${NOT_ON_CARD_SIGN}</b> was not on that day’s card under that name. <b>Missing</b> heads an empty column: no card that day. <b>Draft</b> is a card saved but not completed; its answers count.</p>
<p>Emotions and urges: the day’s highest (${wordScale(RATING_SCALE)}). Behaviors: acted on or not, with ×count if given. Skills: the number is the writer’s own rating of usefulness (${wordScale(USEFULNESS_SCALE)}), not the 0–7 code of paper DBT cards. Medication: taken, Yes, No or Partial. Bold marks ratings of ${HIGH_RATING}–${RATING_SCALE.max} and behaviors acted on.</p></section>`;

function standsOut(kind: ItemKind, { value, acted }: Answer): boolean {
  if (kind === 'target') return acted === true;
  return kind !== 'skill' && value !== null && value >= HIGH_RATING;
}

function answerCell(kind: ItemKind, cell: WeekCell): Markup {
  if (cell === 'missingDay') return html`<td></td>`;
  if (cell === 'notOnCard') return html`<td>${NOT_ON_CARD_SIGN}</td>`;
  if (!isAnswered(cell)) return html`<td>${UNANSWERED_SIGN}</td>`;
  const words = wordAnswer(kind, cell);
  return standsOut(kind, cell) ? html`<td><b>${words}</b></td>` : html`<td>${words}</td>`;
}

function dayHeader({ date, status }: WeekDay): Markup {
  const mark =
    status !== 'complete' && html`<br><span class="plain">${STATUS_WORDS[status]}</span>`;
  return html`<th scope="col">${shortWeekday(date)}<br>${monthAndDay(date)}${mark}</th>`;
}

function answerRows(rows: WeekRow[], columns: number): Markup[] {
  return [...groupBy(rows, (row) => row.kind)].map(
    ([kind, kindRows]) =>
      html`<tr class="band"><th colspan="${columns}">${KIND_WORDS[kind].title}</th></tr>${kindRows.map(
        (row) =>
          html`<tr><th scope="row">${typed(row.label)}</th>${row.cells.map((cell) => answerCell(kind, cell))}</tr>`,
      )}`,
  );
}

/** The start of a note that is too long for its column, or null when it fits. */
function noteStart(note: string): string | null {
  const characters = Array.from(note.trim());
  if (characters.length <= NOTE_START_LENGTH && !characters.includes('\n')) return null;
  const start = characters.slice(0, NOTE_START_LENGTH).join('');
  const wholeWords = start.replace(/\n[^]*|\s+\S*$/, '');
  return wholeWords.replace(/[\s.,]+$/, '');
}

function noteCell({ note, status }: WeekDay): Markup {
  if (status === 'missing') return html`<td></td>`;
  const start = noteStart(note);
  const text = start === null ? note.trim() : `${start}…`;
  return html`<td dir="auto">${text || UNANSWERED_SIGN}</td>`;
}

function fullNote({ date, note }: WeekDay): Markup | false {
  if (noteStart(note) === null) return false;
  return html`<div class="entry"><b>Note, ${shortDate(date)}</b>${passage(note)}</div>`;
}

export function weekHtml(week: Week, includeNotes: boolean): Markup {
  const { days } = week;
  const notesRow = html`<tr class="band notes"><th scope="row">Notes</th>${days.map(noteCell)}</tr>`;
  const notes = includeNotes && days.some((day) => day.status !== 'missing');
  const nothing = html`<tr><td colspan="${days.length + 1}">Nothing was recorded on these days.</td></tr>`;

  // Each kind's first row also pays for the kind's title, and the last row for the notes.
  const firstRows = new Set(
    [...groupBy(week.rows, (row) => row.kind).values()].map((rows) => rows[0]),
  );
  const lastRow = week.rows[week.rows.length - 1];
  const parts = pageSizedGroups(
    week.rows,
    (row) =>
      linesNeeded(row.label, LABEL_SHARE) +
      (firstRows.has(row) ? 1.3 : 0) +
      (row === lastRow ? 5 : 0),
  );

  const tables = parts.map(
    (
      rows,
      index,
    ) => html`<div class="whole"><h2>Day by day: ${rangeWithYear(week)}${index > 0 && ' (continued)'}</h2>
<table class="week"><colgroup><col style="width:${LABEL_SHARE * 100}%"></colgroup>
<thead><tr><td></td>${days.map(dayHeader)}</tr></thead>
<tbody>${answerRows(rows, days.length + 1)}${notes ? index === parts.length - 1 && notesRow : rows.length === 0 && nothing}</tbody></table></div>`,
  );
  return html`<section class="days">${tables}${notes && days.map(fullNote)}</section>`;
}
