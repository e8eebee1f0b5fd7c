import { sumOf } from '../../../lib/lists';
import { html, type Markup } from './markup';
import { SHEET } from './pageFit';

/** A table with what belongs to it. Heights are estimates, in CSS pixels. */
export interface Piece {
  /** How much must fit for it to begin on a page. */
  start: number;
  height: number;
  /** Its rows open up into `spare`. */
  draw: (spare: number) => Markup;
}

/**
 * The engine breaks the pages. This foresees which pieces will share one, and gives them the rest of
 * it. A wrong guess costs only white space.
 */
export function flowed(pieces: Piece[]): Markup {
  const pages: Piece[][] = [];
  let used = Infinity;
  for (const piece of pieces) {
    if (used + piece.start > SHEET.height) {
      pages.push([]);
      used = 0;
    }
    pages.at(-1)!.push(piece);
    used = (used + piece.height) % SHEET.height;
  }
  return html`${pages.map((page) => {
    const height = sumOf(page.map((piece) => piece.height));
    const stretch = Math.max(0, SHEET.height / height - 1);
    return page.map((piece) => piece.draw(stretch * piece.height));
  })}`;
}
