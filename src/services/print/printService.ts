import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAGE } from '../../domain/report/html/pageFit';
import type { ShowSheet } from '../../types/files';
import type { ReportDocument } from '../../types/report';
import { exportSlot } from '../files/fileService';

let isPrintUnanswered = false;

async function renderPdf({ html, fileName }: ReportDocument): Promise<string> {
  const { width, height, margin } = PAGE;
  // Only iOS reads these. Android takes its margins from the document's @page rule.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  // As base64, because in Expo Go on Android expo-print's own file is out of the app's reach.
  const options = { html, width, height, margins, textZoom: 100, base64: true };
  const { base64 } = await printToFileAsync(options);
  if (!base64) throw new Error('The PDF came back empty');
  const named = exportSlot(`${fileName}.pdf`);
  named.write(base64, { encoding: 'base64' });
  return named.uri;
}

function sharePdf(uri: string): Promise<void> {
  return shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

/** iOS rejects when the user closes the print dialog. */
function isCancellation(error: unknown): boolean {
  return (error as { code?: string } | null)?.code === 'ERR_PRINT_INCOMPLETE';
}

async function printPdf(uri: string): Promise<void> {
  // An iOS dialog that the lock closed may never report back, and expo-print then refuses to open
  // another until the app restarts. The share sheet has Print too.
  if (isPrintUnanswered) return sharePdf(uri);
  isPrintUnanswered = true;
  try {
    await printAsync({ uri });
  } catch (error) {
    if (!isCancellation(error)) throw error;
  } finally {
    isPrintUnanswered = false;
  }
}

export async function prepareDocument(
  document: ReportDocument,
  how: 'print' | 'share',
): Promise<ShowSheet> {
  const uri = await renderPdf(document);
  return () => (how === 'print' ? printPdf(uri) : sharePdf(uri));
}
