import type { DocumentOptions, Report } from '../../../types/report';
import { cardTableHeight, cardTableHtml } from './cardTable';
import { closingOf } from './closing';
import { notesHeight, notesHtml } from './dayColumns';
import { html, labelled, passage, type Markup } from './markup';
import { openingOf } from './opening';
import { joined, LINE, NOTHING, passageHeight, SHEET, type Block } from './pageFit';
import type { Piece } from './pageFlow';
import { TABLE_START } from './tableParts';
import { headingOf, signature } from './titles';

const TOPIC_WIDTH = SHEET.width - 92;
/** A topic this short always leads the page. */
const SHORT_TOPIC = 4 * LINE;
/** Notes and remarks longer than this run on to page two, whatever is saved above them. */
const SHORT_ENDING = 20 * LINE;

function topicOf(text: string): Block {
  if (text === '') return NOTHING;
  return {
    markup: html`<div class="topic">${labelled('To talk about', passage(text))}</div>`,
    height: passageHeight(text, TOPIC_WIDTH),
  };
}

function endingOf(
  report: Report,
  { includeNotes }: DocumentOptions,
  signed: Markup | false,
): Block {
  const days = includeNotes && report.weeks.length === 0 ? report.days : [];
  const notes = { markup: notesHtml(days, signed), height: notesHeight(days) };
  return joined(notes, closingOf(report, includeNotes, signed));
}

/** What happened and the days keep their place, however much the writer has to say. */
export function firstPiece(report: Report, options: DocumentOptions): Piece {
  const heading = headingOf(options.name, report.current);
  const topic = topicOf(options.topic);
  const ending = endingOf(report, options, false);
  const tableHeight = cardTableHeight(report);

  const free = SHEET.height - heading.height;
  const forOpening = free - Math.min(topic.height, SHORT_TOPIC);
  const kept = tableHeight + (ending.height <= SHORT_ENDING ? ending.height : 0);
  const opening = openingOf(report, forOpening - kept, forOpening - TABLE_START);
  const topicLeads = topic.height <= Math.max(SHORT_TOPIC, free - opening.height - tableHeight);

  const above = joined(heading, topicLeads ? topic : topicOf('In full after the table.'), opening);
  const below = joined(opening.rest, topicLeads ? NOTHING : topic);
  const room = SHEET.height - above.height;
  const secondHeader = tableHeight > room ? TABLE_START : 0;
  const height = above.height + tableHeight + secondHeader + below.height + ending.height;
  const last =
    height > SHEET.height
      ? endingOf(report, options, signature(options.name, report.current))
      : ending;
  return {
    start: above.height,
    height,
    draw: (spare) =>
      html`${above.markup}${cardTableHtml(report, options, { room, spare })}${below.markup}${last.markup}`,
  };
}
