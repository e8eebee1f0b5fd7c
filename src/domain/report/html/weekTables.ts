import type { DocumentOptions, Report, Week } from '../../../types/report';
import { WEEK } from '../periods';
import { dayCellHtml, dayHeaders, notesHeight, notesHtml, notesRow } from './dayColumns';
import { html, typed, type Markup } from './markup';
import { shareOf, SHEET, textWidth } from './pageFit';
import type { Piece } from './pageFlow';
import { NAME_PADDING, rowStyle, tableHeight, tableParts } from './tableParts';
import { signature, tableTitle } from './titles';

const NAME_WIDTH = { min: 160, max: 300 };
/** Notes can end anywhere on a page, and what follows in half pages never leaves half of one empty. */
const HALF_PAGE = SHEET.height / 2;
/** A taller table, moved whole, could leave a page with only the few lines that ran on to it. */
const TALL = 0.7 * SHEET.height;

function sectionHtml({ title, rows }: Week['sections'][number], dayCount: number): Markup {
  const body = rows.map(
    (row) => html`<tr><th scope="row">${typed(row.title)}</th>${row.cells.map(dayCellHtml)}</tr>`,
  );
  return html`<tbody><tr class="band"><th scope="rowgroup" colspan="${dayCount + 1}">${title}</th></tr>${body}</tbody>`;
}

function weekPiece(
  week: Week,
  nameWidth: number,
  { name, includeNotes }: DocumentOptions,
  tallest: number,
): Piece {
  const { days, sections } = week;
  const noted = includeNotes ? days : [];
  const title = tableTitle('Day by day', name, week);
  const height = title.height + tableHeight(sections, nameWidth);

  function inHalfPages() {
    const continued = tableTitle('Day by day, continued', name, week);
    const room = HALF_PAGE - continued.height;
    return tableParts(sections, nameWidth, { first: room, later: room }).map((part, index) => ({
      title: index === 0 ? title : continued,
      sections: part,
    }));
  }
  const parts = height <= tallest ? [{ title, sections }] : inHalfPages();
  const total = height + notesHeight(noted);
  const mayRunOn = parts.length > 1 || total > SHEET.height;

  function draw(spare: number): Markup {
    // A short last week keeps the others' column width.
    const width = nameWidth + (days.length * (SHEET.width - nameWidth)) / WEEK;
    const top = html`<table class="week" style="width:${shareOf(width)};${rowStyle(sections, spare)}">
<colgroup><col style="width:${shareOf(nameWidth, width)}"></colgroup><thead><tr><td></td>${dayHeaders(days)}</tr></thead>`;
    const tables = parts.map((part, index) => {
      const bodies = part.sections.map((section) => sectionHtml(section, days.length));
      const lastRow = includeNotes && index === parts.length - 1 && notesRow(days, false);
      return html`<div class="whole">${part.title.markup}${top}${bodies}${lastRow}</table></div>`;
    });
    return html`<section class="later">${tables}${notesHtml(noted, mayRunOn && signature(name, week))}</section>`;
  }
  return { start: parts.length > 1 ? HALF_PAGE : height, height: total, draw };
}

export function weekPieces(
  { weeks, sections }: Report,
  options: DocumentOptions,
  first: Piece,
): Piece[] {
  if (weeks.length === 0) return [];
  const widths = sections.flatMap(({ rows }) =>
    rows.map((row) => textWidth(row.title) + NAME_PADDING),
  );
  const nameWidth = Math.min(NAME_WIDTH.max, Math.max(NAME_WIDTH.min, ...widths));
  const overrun = (piece: Piece) => Math.max(0, piece.height - SHEET.height);
  let runOn = overrun(first);
  return weeks.map((week) => {
    const piece = weekPiece(week, nameWidth, options, Math.max(TALL, SHEET.height - runOn));
    runOn += overrun(piece);
    return piece;
  });
}
