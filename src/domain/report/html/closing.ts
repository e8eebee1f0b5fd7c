import { shortRange } from '../../../lib/dayLabels';
import { USEFULNESS_MAX } from '../../../lib/limits';
import type { ItemKind } from '../../../types/diary';
import type { Report } from '../../../types/report';
import { USED_SIGN } from '../dayCells';
import { remarksOn } from '../remarks';
import { MARK_LEGEND } from './markColumn';
import { html, type Markup } from './markup';
import { joined, LINE, NOTHING, SHEET, textHeight, type Block } from './pageFit';

const GAP = 4;
const NO_CARDS = 'No card was filled in on these days.';

function paragraph(words: string, markup: Markup): Block {
  return { markup, height: GAP + textHeight(words, SHEET.width) };
}

function remark({ title, text }: { title: string; text: string }): Block {
  return paragraph(`${title}: ${text}`, html`<p class="remark"><b>${title}:</b> ${text}</p>`);
}

/** Explains only what this report holds. */
function legend(
  { sections, previous, current, weeks }: Report,
  includeNotes: boolean,
  ending: Markup | false,
): Block {
  const has = (...kinds: ItemKind[]) => sections.some((section) => kinds.includes(section.kind));
  const text = [
    `Before (${shortRange(previous)}): ${previous.text}.`,
    current.draftDays.length > 0 && 'Drafts count.',
    has('urge', 'emotion') && 'Ratings are the day’s highest.',
    // Among the marks above it, a dash is an answered 0 or No.
    sections.length > 0 &&
      `${weeks.length > 0 ? 'In the day-by-day tables, a' : 'A'} dash means not answered.`,
    has('target', 'medication', 'skill') && 'pts: change in the percentage of days.',
    has('skill') &&
      `${USED_SIGN}\u00a05/${USEFULNESS_MAX}: the writer’s own rating of usefulness, not the paper card’s code.`,
    !includeNotes && 'Notes were left out.',
    'Self-tracking, not medical advice, diagnosis or treatment.',
  ]
    .filter(Boolean)
    .join(' ');
  return paragraph(text, html`<p class="legend whole">${text}${ending}</p>`);
}

export function closingOf(report: Report, includeNotes: boolean, ending: Markup | false): Block {
  const hasMarks = report.weeks.length > 0 && report.current.logged > 0;
  return joined(
    report.current.logged === 0
      ? paragraph(NO_CARDS, html`<p class="remark">${NO_CARDS}</p>`)
      : NOTHING,
    ...remarksOn(report).map(remark),
    hasMarks ? { markup: MARK_LEGEND, height: GAP + 2 * LINE } : NOTHING,
    legend(report, includeNotes, ending),
  );
}
