const { getDocumentProxy } = require('unpdf');

/** WebKit lays a page out smaller than Chromium, in CSS pixels, and adds the margins itself. */
const PAPERS = {
  letter: { format: 'Letter' },
  a4: { format: 'A4' },
  /** As narrow as WebKit's A4, and as short as its Letter. */
  webKit: { width: '654px', height: '900px' },
};

/** Turns off the rules that WebKit skips. */
function withWebKitStyles(html) {
  const changed = html.replace('@supports not (', '@supports (');
  if (changed === html) throw new Error('The document has no rules that WebKit skips.');
  return changed;
}

/** Prints `html` from `page` on one of PAPERS, and reads the pages back. */
async function pagesOn(paper, page, html, pageRanges = '') {
  await page.setContent(paper.format ? html : withWebKitStyles(html));
  return pdfPages(await page.pdf({ ...paper, pageRanges }));
}

async function pdfOf(context, html, format = 'Letter') {
  const page = await context.newPage();
  await page.setContent(html);
  const pdf = await page.pdf({ format });
  await page.close();
  return pdf;
}

/** Each page's text, and each run of it with its size and place in points. */
async function pdfPages(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    pages.push({
      width: page.view[2],
      height: page.view[3],
      text: items.map((item) => item.str + (item.hasEOL ? '\n' : '')).join(''),
      runs: items
        .filter((item) => item.str.trim() !== '')
        .map(({ str, transform, width, height }) => ({
          text: str,
          size: height,
          fromTop: page.view[3] - transform[5],
          left: transform[4],
          right: transform[4] + width,
        })),
    });
  }
  return pages;
}

module.exports = { PAPERS, pagesOn, pdfOf, pdfPages, withWebKitStyles };
