import { counted } from '../../../lib/text';
import type { DocumentOptions, Figure, Report, ReportRow } from '../../../types/report';
import { signed } from '../fractions';
import { dayCellHtml, dayHeaders, notesRow } from './dayColumns';
import { MARKS, markCells, markHeader, STATUS_MARKS } from './markColumn';
import { html, typed, type Content, type Markup } from './markup';
import { shareOf, SHEET } from './pageFit';
import { rowStyle, tableHeight, tableParts, type Section } from './tableParts';
import { tableTitle } from './titles';

const FIGURE_WIDTH = 54;
/** A few days are not spread over the width of seven, nor left far from their names. */
const FEW_DAYS = { dayWidth: 75, leastWidth: 280 };

/** How the days are shown: a column each for a week, or one column of marks. */
interface Days {
  widths: number[];
  header: Content;
  firstRows: Content;
  cells: (row: ReportRow) => Content;
  lastRows: Content;
}

type Shown = Pick<Figure, 'lead' | 'rest'>;

function figureCells(figures: Shown[]): Markup[] {
  return figures.map(
    ({ lead, rest }) => html`<td class="figure">${lead} <small>${rest}</small></td>`,
  );
}

function daysWidth({ days }: Report): number {
  return Math.min(MARKS.width, Math.max(FEW_DAYS.leastWidth, days.length * FEW_DAYS.dayWidth));
}

function nameWidth(report: Report): number {
  return SHEET.width - daysWidth(report) - 3 * FIGURE_WIDTH;
}

function asColumns(report: Report, includeNotes: boolean): Days {
  const { days } = report;
  return {
    widths: days.map(() => daysWidth(report) / days.length),
    header: dayHeaders(days),
    firstRows: false,
    cells: (row) => row.cells.map(dayCellHtml),
    lastRows: includeNotes && notesRow(days, html`<td class="figure all" colspan="3"></td>`),
  };
}

function asMarks({ days, current, previous }: Report): Days {
  const marks = markCells(days.length);
  const change = current.logged - previous.logged;
  const logged = [current, previous].map((one) => ({
    lead: String(one.logged),
    rest: `of ${one.length}`,
  }));
  const statuses = days.map((day) => STATUS_MARKS[day.status]);
  return {
    widths: [MARKS.width],
    header: markHeader(days),
    firstRows: html`<tbody><tr class="cards"><th scope="row">Days logged</th>${marks(statuses, 1)}${figureCells([...logged, { lead: signed(change), rest: '' }])}</tr></tbody>`,
    cells: (row) => marks(row.cells, row.axis.max),
    lastRows: false,
  };
}

function sectionHtml({ title, caption, rows }: Section<ReportRow>, days: Days): Markup {
  const body = rows.map(
    (row) =>
      html`<tr><th scope="row">${typed(row.title)}</th>${days.cells(row)}${figureCells([row.current, row.previous, row.change])}</tr>`,
  );
  return html`<tbody><tr class="band"><th scope="rowgroup" colspan="${1 + days.widths.length}">${title}</th><td class="figure all quiet" colspan="3">${caption}</td></tr>${body}</tbody>`;
}

export function cardTableHeight(report: Report): number {
  return tableHeight(report.sections, nameWidth(report));
}

/**
 * The diary card and its comparison in one table. It starts in the `room` left on page one, whose
 * heading is its title.
 */
export function cardTableHtml(
  report: Report,
  { name, includeNotes }: DocumentOptions,
  { room, spare }: { room: number; spare: number },
): Markup {
  const days = report.weeks.length > 0 ? asMarks(report) : asColumns(report, includeNotes);
  const columns = [...days.widths, FIGURE_WIDTH, FIGURE_WIDTH, FIGURE_WIDTH].map(
    (width) => html`<col style="width:${shareOf(width)}">`,
  );
  const header = html`<colgroup><col>${columns}</colgroup><thead><tr><td></td>${days.header}
<th scope="col" class="figure">This period</th><th scope="col" class="figure">Before <small>${counted(report.days.length, 'day')}</small></th><th scope="col" class="figure">Change</th></tr></thead>`;

  const title = tableTitle('Diary card, continued', name, report.current);
  const later = SHEET.height - title.height;
  const parts = tableParts(report.sections, nameWidth(report), { first: room, later });
  return html`${parts.map((sections, index) => {
    const table = html`<table class="card" style="${rowStyle(report.sections, spare)}">${header}${index === 0 && days.firstRows}${sections.map((section) => sectionHtml(section, days))}${index === parts.length - 1 && days.lastRows}</table>`;
    // Should the first part outgrow its estimate, it must spill over and not leave page one.
    return index === 0 ? table : html`<div class="whole">${title.markup}${table}</div>`;
  })}`;
}
