import type { DocumentOptions, Report } from '../../../types/report';
import { cardTableHeight, cardTableHtml } from './cardTable';
import { closingOf } from './closing';
import { notesOf } from './dayColumns';
import { html, labelled, passage } from './markup';
import { openingOf } from './opening';
import { joined, LINE, NOTHING, passageHeight, SHEET, type Block } from './pageFit';
import type { Piece } from './pageFlow';
import { TABLE_START } from './tableParts';
import { headingOf } from './titles';

const TOPIC_WIDTH = SHEET.width - 92;
/** A topic this short always leads the page. */
const SHORT_TOPIC = 4 * LINE;

function topicOf(text: string): Block {
  if (text === '') return NOTHING;
  return {
    markup: html`<div class="topic">${labelled('To talk about', passage(text))}</div>`,
    height: passageHeight(text, TOPIC_WIDTH),
  };
}

/** What happened and the days keep their place, however much the writer has to say. */
export function firstPiece(report: Report, options: DocumentOptions): Piece {
  const heading = headingOf(options.name, report.current);
  const topic = topicOf(options.topic);
  const free = SHEET.height - heading.height;
  const opening = openingOf(report, free - Math.min(topic.height, SHORT_TOPIC) - TABLE_START);
  const tableHeight = cardTableHeight(report);
  const topicLeads = topic.height <= Math.max(SHORT_TOPIC, free - opening.height - tableHeight);
  const isOneWeek = report.weeks.length === 0;

  const above = joined(heading, topicLeads ? topic : topicOf('In full after the table.'), opening);
  const below = joined(
    opening.rest,
    topicLeads ? NOTHING : topic,
    options.includeNotes && isOneWeek ? notesOf(report.days) : NOTHING,
    closingOf(report, options.includeNotes),
  );
  const room = SHEET.height - above.height;
  return {
    start: above.height,
    height: above.height + tableHeight + below.height,
    draw: (spare) =>
      html`${above.markup}${cardTableHtml(report, options, { room, spare })}${below.markup}`,
  };
}
