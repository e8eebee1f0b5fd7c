const { getDocumentProxy } = require('unpdf');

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
      text: items.map((item) => item.str + (item.hasEOL ? '\n' : '')).join(''),
      runs: items
        .filter((item) => item.str.trim() !== '')
        .map(({ str, transform, width, height }) => ({
          text: str,
          size: height,
          left: transform[4],
          right: transform[4] + width,
        })),
    });
  }
  return pages;
}

module.exports = { pdfOf, pdfPages };
