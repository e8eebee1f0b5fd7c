import { rangeWithYear } from '../../../lib/dayLabels';
import type { DayRange } from '../../../types/diary';
import type { DocumentOptions, Report, ReportDocument } from '../../../types/report';
import { cardTableHeight, cardTableHtml } from './cardTable';
import { chainsHtml } from './chainHtml';
import { closingHtml } from './closing';
import { notesHtml } from './dayColumns';
import { DOCUMENT_STYLES } from './documentStyles';
import { html, labelled, passage, typed, type Markup } from './markup';
import { openingOf } from './opening';
import { LINE, passageHeight, SHEET, textWidth } from './pageFit';
import { TABLE_START } from './tableParts';
import { weekTablesHtml } from './weekTables';

const TOPIC = 'To talk about';
const TOPIC_WIDTH = SHEET.width - 90;
/** A topic this short always leads the page. */
const SHORT_TOPIC = 4 * LINE;
const HEADING_LINE = 20;

function whoAndWhen(name: string, range: DayRange): Markup {
  return html`${name !== '' && html`${typed(name)} · `}<span class="dates">${rangeWithYear(range)}</span>`;
}

function headingHeight(name: string, { current }: Report): number {
  const width =
    110 + 1.2 * textWidth(`${name} · ${rangeWithYear(current)}`) + textWidth(current.text);
  return 12 + HEADING_LINE * Math.ceil(width / SHEET.width);
}

/** Page one. What happened and the days come before anything whose length the writer decides. */
function diaryCard(report: Report, { name, topic, includeNotes }: DocumentOptions): Markup {
  const { current, days, weeks } = report;
  const room = SHEET.height - headingHeight(name, report);
  const topicHeight = passageHeight(topic, TOPIC_WIDTH);
  const opening = openingOf(report, room - Math.min(topicHeight, SHORT_TOPIC) - TABLE_START);
  const topicLeads =
    topicHeight <= SHORT_TOPIC || topicHeight + opening.height + cardTableHeight(report) <= room;
  const tableRoom = room - opening.height - (topicLeads ? topicHeight : LINE);

  const topicWith = (text: string) =>
    topic !== '' && html`<div class="topic">${labelled(TOPIC, passage(text))}</div>`;
  const continued = html`<h2>Diary card, continued <small>${whoAndWhen(name, current)}</small></h2>`;
  return html`<header><h1>Diary card <small>${whoAndWhen(name, current)}</small></h1><p>${current.text}</p></header>
${topicWith(topicLeads ? topic : 'In full after the table.')}${opening.markup}
${cardTableHtml(report, includeNotes, tableRoom, continued)}
${current.logged === 0 && html`<p class="remark">No card was filled in on these days.</p>`}
${opening.rest}${!topicLeads && topicWith(topic)}
${includeNotes && weeks.length === 0 && notesHtml(days)}${closingHtml(report, includeNotes)}`;
}

/** The one document that is previewed, printed and shared. */
export function reportDocument(report: Report, choices: DocumentOptions): ReportDocument {
  const options = { ...choices, name: choices.name.trim(), topic: choices.topic.trim() };
  const title = (subject: string, range: DayRange) =>
    html`<h2>${subject} <small>${whoAndWhen(options.name, range)}</small></h2>`;
  const weekTitle = (week: DayRange, isContinued: boolean) =>
    title(isContinued ? 'Day by day, continued' : 'Day by day', week);
  // Neutral on purpose: a file name shows in mail, downloads and print queues.
  const fileName = `report-${report.current.start}-to-${report.current.end}`;

  const page = html`<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>${fileName}</title>${DOCUMENT_STYLES}</head><body><main>
${diaryCard(report, options)}
${weekTablesHtml(report, options.includeNotes, weekTitle)}
${options.includeChains && chainsHtml(report.chains, title('Behavior chains', report.current))}
</main></body></html>`;

  return { fileName, html: page.source };
}
