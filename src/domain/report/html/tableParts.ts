import { sumOf } from '../../../lib/lists';
import type { ReportSection } from '../../../types/report';
import { LINE, textHeight } from './pageFit';

export type Section<Row> = Omit<ReportSection, 'rows'> & { rows: Row[] };

/** In CSS pixels, as the styles have them. */
const RULE = 1;
const BAND = LINE + RULE;
const HEADER = 2 * LINE + 8;
export const NAME_PADDING = 4;
/** The header, a section's band and a few rows: the least that is worth starting a table for. */
export const TABLE_START = HEADER + 2 * BAND + 4 * BAND;

function rowHeight({ title }: { title: string }, nameWidth: number): number {
  return textHeight(title, nameWidth - NAME_PADDING) + RULE;
}

/** The header and the closing row for notes. */
const FRAME = HEADER + BAND;

export function tableHeight(sections: Section<{ title: string }>[], nameWidth: number): number {
  const rows = sections.flatMap((section) => section.rows);
  return FRAME + sections.length * BAND + sumOf(rows.map((row) => rowHeight(row, nameWidth)));
}

const ROW_MAX = BAND + 5;
/** The gap above a table opens up with its rows, and a full page needs some slack. */
const ROWS_IN_HAND = 8;

/** The least height for a table's rows, which open up into the `spare` height of their page. */
export function rowStyle(sections: Section<unknown>[], spare: number): string {
  const rowCount = sumOf(sections.map((section) => 1 + section.rows.length)) + ROWS_IN_HAND;
  return `--row:${Math.min(ROW_MAX, BAND + Math.floor(spare / rowCount))}px`;
}

/**
 * WebKit does not repeat a table's header on a new page, so rows are dealt into tables that each
 * fit their room and carry their own header.
 */
export function tableParts<Row extends { title: string }>(
  sections: Section<Row>[],
  nameWidth: number,
  room: { first: number; later: number },
): Section<Row>[][] {
  const parts: Section<Row>[][] = [[]];
  let left = room.first - FRAME;
  for (const section of sections) {
    let rows: Row[] | null = null;
    for (const row of section.rows) {
      const height = rowHeight(row, nameWidth);
      if (height + (rows ? 0 : BAND) > left && parts.at(-1)!.length > 0) {
        parts.push([]);
        [rows, left] = [null, room.later - FRAME];
      }
      if (!rows) {
        rows = [];
        parts.at(-1)!.push({ ...section, rows });
        left -= BAND;
      }
      rows.push(row);
      left -= height;
    }
  }
  return parts;
}
