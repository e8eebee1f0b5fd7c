import { shortRange } from '../../../lib/dayLabels';
import type { ItemKind } from '../../../types/diary';
import type { Report } from '../../../types/report';
import { USEFULNESS_SCALE } from '../../card/answerWording';
import { HIGH_RATING, UNANSWERED_SIGN, USED_SIGN } from '../dayCells';
import { sampleMark } from './markColumn';
import { html, type Markup } from './markup';

const { max, high } = USEFULNESS_SCALE;

const MARK_KEYS = html`${sampleMark('bar', 'plain', 0.5)} the day’s rating or amount, ${sampleMark('bar', 'strong')} ${HIGH_RATING} or more, ${sampleMark('dash', 'quiet')} 0 or No, gap: no answer. ${sampleMark('dot', 'flagged')} acted on. ${sampleMark('dot', 'quiet')} complete, taken or used; ${sampleMark('halfRing', 'strong')} draft or partly taken; ${sampleMark('ring', 'strong')} no card or not taken. `;

function legend({ sections, weeks, previous, current }: Report, includeNotes: boolean): Markup {
  const has = (...kinds: ItemKind[]) => sections.some((section) => kinds.includes(section.kind));
  const sentences = [
    sections.length > 0 && `${UNANSWERED_SIGN} not answered.`,
    has('urge', 'emotion') && 'Ratings are the day’s highest.',
    has('skill') &&
      `${USED_SIGN} 5/${max}: used, with the writer’s own rating (${max} ${high}), not the code of paper cards.`,
    current.draftDays.length > 0 && 'Drafts count.',
    has('target', 'medication', 'skill') && 'pts: change in the percentage of days.',
    `Before, ${shortRange(previous)}: ${previous.text}.`,
    !includeNotes && 'Notes were left out.',
    'Self-tracking, not medical advice, diagnosis or treatment.',
  ];
  return html`<p class="legend whole">${weeks.length > 0 && MARK_KEYS}${sentences.filter(Boolean).join(' ')}</p>`;
}

function remark(
  title: string,
  parts: { text: string }[],
  separator: string,
  end: string,
): Markup | false {
  if (parts.length === 0) return false;
  return html`<p class="remark"><b>${title}:</b> ${parts.map((part) => part.text).join(separator)}${end}</p>`;
}

export function closingHtml(report: Report, includeNotes: boolean): Markup {
  return html`${remark('Only in the period before', report.previousOnly, '; ', '.')}
${remark('Card changes', report.cardChanges, ' ', '')}${legend(report, includeNotes)}`;
}
