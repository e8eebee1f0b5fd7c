import type { DocumentOptions, Report, ReportDocument } from '../../../types/report';
import { chainsPiece } from './chainHtml';
import { documentStyles } from './documentStyles';
import { firstPiece } from './firstPage';
import { html } from './markup';
import { flowed } from './pageFlow';
import { footerOf } from './titles';
import { weekPieces } from './weekTables';

/** The one document that is previewed, printed and shared. */
export function reportDocument(report: Report, choices: DocumentOptions): ReportDocument {
  const options = { ...choices, name: choices.name.trim(), topic: choices.topic.trim() };
  const first = firstPiece(report, options);
  const pieces = [first, ...weekPieces(report, options, first)];
  if (options.includeChains) pieces.push(chainsPiece(report, options.name));
  // Neutral on purpose: a file name shows in mail, downloads and print queues.
  const fileName = `report-${report.current.start}-to-${report.current.end}`;

  const page = html`<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>${fileName}</title>${documentStyles(footerOf(options.name, report.current))}</head><body><main>
${flowed(pieces)}
</main></body></html>`;

  return { fileName, html: page.source };
}
