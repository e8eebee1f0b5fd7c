/** In points. Text is laid out for what Letter and A4 share: A4's width and Letter's height. */
export const PAGE = { width: 612, height: 792, margin: 36 };
const TEXT_WIDTH = 595 - 2 * PAGE.margin;
const TEXT_SIZE = 9;
const CELL_PADDING = 7;
const LINE_HEIGHT = 11.5;
const ROW_PADDING = 2.5;
/** Leaves room for a table's title and header, and for fonts wider than the estimate. */
const BODY_HEIGHT = 620;

const WIDE_CHARACTERS = /[^ -~]|[MWmw@%]/g;
const NARROW_CHARACTERS = /[.()fil]/g;

/** A generous estimate of the lines that `text` needs in a column of this share of the page. */
export function linesNeeded(text: string, columnShare: number): number {
  const wide = text.match(WIDE_CHARACTERS)?.length ?? 0;
  const narrow = text.match(NARROW_CHARACTERS)?.length ?? 0;
  const width = (wide + narrow * 0.35 + (text.length - wide - narrow) * 0.6) * TEXT_SIZE;
  return Math.max(1, Math.ceil(width / (TEXT_WIDTH * columnShare - CELL_PADDING)));
}

/**
 * WebKit does not repeat a table's header on a new page, so rows are dealt into tables that each
 * fit on one page and carry their own header.
 */
export function pageSizedGroups<Row>(rows: Row[], linesOf: (row: Row) => number): Row[][] {
  const groups: Row[][] = [[]];
  let used = 0;
  for (const row of rows) {
    const height = linesOf(row) * LINE_HEIGHT + ROW_PADDING;
    if (used > 0 && used + height > BODY_HEIGHT) {
      groups.push([]);
      used = 0;
    }
    groups[groups.length - 1]!.push(row);
    used += height;
  }
  return groups;
}
