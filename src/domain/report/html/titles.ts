import { rangeWithYear } from '../../../lib/dayLabels';
import type { DayRange } from '../../../types/diary';
import type { Coverage } from '../../../types/report';
import { isolated } from '../itemNames';
import { html, typed, type Markup } from './markup';
import { SHEET, textWidth, type Block } from './pageFit';

const TITLE_SCALE = 10.5 / 9;
const TITLE = { line: 16, padding: 18 };
const HEADING = { line: 20, padding: 10, subjectWidth: 110 };

/** A name too long for the first line may start a line of its own. */
function linesFor(width: number): number {
  return width <= SHEET.width ? 1 : 1 + Math.ceil(width / SHEET.width);
}

function whoAndWhen(name: string, range: DayRange): Markup {
  return html`<small>${name !== '' && html`${typed(name)} · `}<span class="unit">${rangeWithYear(range)}</span></small>`;
}

function widthOf(name: string, range: DayRange): number {
  return TITLE_SCALE * textWidth(`${name} · ${rangeWithYear(range)}`);
}

/** Pages get separated, so each table says whose it is and when. */
export function tableTitle(subject: string, name: string, range: DayRange): Block {
  const width = TITLE_SCALE * textWidth(subject) + widthOf(name, range);
  return {
    markup: html`<h2>${subject} ${whoAndWhen(name, range)}</h2>`,
    height: TITLE.padding + TITLE.line * linesFor(width),
  };
}

/** For a page that holds only notes or chains. Chromium has it in the footer, which WebKit lacks. */
export function signature(name: string, range: DayRange): Markup {
  return html`<span class="signature"> ${whoAndWhen(name, range)}</span>`;
}

export function footerOf(name: string, range: DayRange): string {
  return [isolated(name), rangeWithYear(range)].filter(Boolean).join(' · ');
}

export function headingOf(name: string, period: Coverage): Block {
  const width = HEADING.subjectWidth + widthOf(name, period);
  const lines = width + textWidth(period.text) <= SHEET.width ? 1 : 1 + linesFor(width);
  return {
    markup: html`<header><h1>Diary card ${whoAndWhen(name, period)}</h1> <p>${period.text}</p></header>`,
    height: HEADING.padding + HEADING.line * lines,
  };
}
