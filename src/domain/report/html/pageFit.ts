import { sumOf } from '../../../lib/lists';
import { html, paragraphsIn, type Markup } from './markup';

/** In points. */
export const PAGE = { width: 612, height: 792, margin: 36 };

/**
 * In CSS pixels, the most that every page can hold. WebKit prints a pixel larger than Chromium
 * does, so this is its A4 page's width and its Letter page's height.
 */
export const SHEET = { width: 654, height: 900 };
export const LINE = 14;

/** A piece of the page with a generous estimate of its height. */
export interface Block {
  markup: Markup | false;
  height: number;
}
export const NOTHING: Block = { markup: false, height: 0 };

export function joined(...blocks: Block[]): Block {
  return {
    markup: html`${blocks.map((block) => block.markup)}`,
    height: sumOf(blocks.map((block) => block.height)),
  };
}

/** In per cent, so that columns keep their proportions on every page. */
export function shareOf(part: number, whole = SHEET.width): string {
  return `${((100 * part) / whole).toFixed(2)}%`;
}

const NARROW = new Set(" !'(),-./:;I[]fijlrt|");
const WIDE = new Set('%@MWmw');

/** At 9 pt, a tenth more than Arial needs, which covers San Francisco, Roboto and bold type. */
function characterWidth(character: string): number {
  if (NARROW.has(character)) return 3.8;
  if (WIDE.has(character)) return 12;
  if (character >= '\u0800') return 14;
  return character <= '9' || (character >= 'a' && character <= 'z') ? 7.2 : 9;
}

export function textWidth(text: string): number {
  let width = 0;
  for (const character of text) width += characterWidth(character);
  return width;
}

/** A generous estimate of the height that one paragraph takes in a column. */
export function textHeight(text: string, columnWidth: number): number {
  if (text.length * LINE <= columnWidth) return LINE;
  let lines = 1;
  let used = 0;
  for (const word of text.split(' ')) {
    const width = textWidth(word);
    if (used > 0 && used + width > columnWidth) [lines, used] = [lines + 1, 0];
    used += width;
    for (; used > columnWidth; used -= columnWidth) lines += 1;
    used += characterWidth(' ');
  }
  return lines * LINE;
}

export function passageHeight(text: string, columnWidth: number): number {
  return sumOf(paragraphsIn(text).map((paragraph) => textHeight(paragraph, columnWidth)));
}
