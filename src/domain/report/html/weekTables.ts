import type { DayRange } from '../../../types/diary';
import type { Report, Week } from '../../../types/report';
import { WEEK } from '../periods';
import { dayCellHtml, dayHeaders, notesHtml, notesRow } from './dayColumns';
import { html, typed, type Markup } from './markup';
import { SHEET, textWidth } from './pageFit';
import { NAME_PADDING, TABLE_TITLE, tableHeight, tableParts } from './tableParts';

const NAME_WIDTH = { min: 160, max: 300 };

export type Titler = (range: DayRange, isContinued: boolean) => Markup;

function partsOf({ sections }: Week, nameWidth: number): Week['sections'][] {
  const height = tableHeight(sections, nameWidth);
  if (height + TABLE_TITLE <= SHEET.height) return [sections];
  // Notes can end anywhere on a page, and what follows in half pages never leaves half of one empty.
  const half = SHEET.height / 2 - TABLE_TITLE;
  return tableParts(sections, nameWidth, { first: half, later: half });
}

function weekHtml(week: Week, nameWidth: number, includeNotes: boolean, title: Titler): Markup {
  const { days } = week;
  // In shares of the page, so that a short last week keeps the others' column width.
  const width = nameWidth + (days.length * (SHEET.width - nameWidth)) / WEEK;
  const percent = (part: number, whole: number) => ((100 * part) / whole).toFixed(2);
  const start = html`<table class="week" style="width:${percent(width, SHEET.width)}%"><colgroup><col style="width:${percent(nameWidth, width)}%"></colgroup><thead><tr><td></td>${dayHeaders(days)}</tr></thead>`;

  const tables = partsOf(week, nameWidth).map((sections, index, parts) => {
    const bodies = sections.map(
      (section) =>
        html`<tbody><tr class="band"><th scope="rowgroup" colspan="${days.length + 1}">${section.title}</th></tr>${section.rows.map(
          (row) =>
            html`<tr><th scope="row">${typed(row.title)}</th>${row.cells.map(dayCellHtml)}</tr>`,
        )}</tbody>`,
    );
    const notes = includeNotes && index === parts.length - 1 && notesRow(days, false);
    return html`<div class="whole">${title(week, index > 0)}${start}${bodies}${notes}</table></div>`;
  });
  return html`<section class="later">${tables}${includeNotes && notesHtml(days)}</section>`;
}

export function weekTablesHtml(
  { weeks, sections }: Report,
  includeNotes: boolean,
  title: Titler,
): Markup[] {
  if (weeks.length === 0) return [];
  const widths = sections.flatMap(({ rows }) =>
    rows.map((row) => textWidth(row.title) + NAME_PADDING),
  );
  const nameWidth = Math.min(NAME_WIDTH.max, Math.max(NAME_WIDTH.min, ...widths));
  return weeks.map((week) => weekHtml(week, nameWidth, includeNotes, title));
}
