import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAGE } from '../../domain/report/html/pageFit';
import type { ShowSheet } from '../../types/files';
import type { ReportDocument } from '../../types/report';
import { exportSlot } from '../files/fileService';

async function renderPdf({ html, fileName }: ReportDocument): Promise<string> {
  const { width, height, margin } = PAGE;
  // iOS takes its margins from here, Android from the document's @page rule.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
  const named = exportSlot(`${fileName}.pdf`);
  await new File(uri).move(named);
  return named.uri;
}

/** iOS rejects when the user closes the print dialog. */
function isCancellation(error: unknown): boolean {
  return (error as { code?: string } | null)?.code === 'ERR_PRINT_INCOMPLETE';
}

async function printPdf(uri: string): Promise<void> {
  try {
    await printAsync({ uri });
  } catch (error) {
    if (!isCancellation(error)) throw error;
  }
}

export async function prepareDocument(
  document: ReportDocument,
  how: 'print' | 'share',
): Promise<ShowSheet> {
  const uri = await renderPdf(document);
  return () =>
    how === 'print'
      ? printPdf(uri)
      : shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
