import type { ShowSheet } from '../../types/files';
import type { ReportDocument } from '../../types/report';

/** Prints the report alone, from a frame that can run no script and is gone afterwards. */
async function printDocument({ html, fileName }: ReportDocument): Promise<void> {
  const frame = document.createElement('iframe');
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.setAttribute('aria-hidden', 'true');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((onLoad) => {
    frame.onload = onLoad;
    document.body.append(frame);
  });

  // The browser names the PDF after the page's title.
  const appTitle = document.title;
  document.title = fileName;
  const view = frame.contentWindow!;
  view.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  try {
    view.print();
  } catch (error) {
    frame.remove();
    throw error;
  } finally {
    document.title = appTitle;
  }
}

/** A browser makes its PDFs in the print dialog, so sharing is printing. */
export async function prepareDocument(document: ReportDocument): Promise<ShowSheet> {
  return () => printDocument(document);
}
