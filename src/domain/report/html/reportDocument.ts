import type { DocumentOptions, Report, ReportDocument } from '../../../types/report';
import { chainsHtml } from './chainHtml';
import { DOCUMENT_STYLES } from './documentStyles';
import { html, passage, typed } from './markup';
import { comparisonHtml, coverageHtml, highlightsHtml } from './summaryHtml';
import { LEGEND, weekHtml } from './weekHtml';

/** The one document that is previewed, printed and shared. */
export function reportDocument(report: Report, options: DocumentOptions): ReportDocument {
  const name = options.name.trim();
  const topic = options.topic.trim();
  // Neutral on purpose: a file name shows in mail, downloads and print queues.
  const fileName = `report-${report.current.start}-to-${report.current.end}`;

  const page = html`<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>${fileName}</title>${DOCUMENT_STYLES}</head><body><main>
<header><h1>Diary card report</h1>${name !== '' && html`<p>${typed(name)}</p>`}</header>
${coverageHtml(report)}
<p>This is self-tracking, not medical advice, diagnosis or treatment.${!options.includeNotes && ' Notes were left out of this report.'}</p>
${topic !== '' && html`<h2>To talk about</h2>${passage(topic)}`}
${highlightsHtml(report)}${comparisonHtml(report)}${LEGEND}
${report.weeks.map((week) => weekHtml(week, options.includeNotes))}
${options.includeChains && chainsHtml(report.chains)}
</main></body></html>`;

  return { fileName, html: page.source };
}
