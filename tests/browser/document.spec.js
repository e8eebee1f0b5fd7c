const { writeFileSync } = require('node:fs');
const { expect } = require('@playwright/test');
const { test } = require('../support/browserTest');
const { dayAt, makeBackup, seededDiary, TODAY } = require('../support/diaries');
const { pdfOf, pdfPages } = require('../support/pdf');

const MARGIN = 36;
const LETTER_TEXT_HEIGHT_PX = 960;
const A4_TEXT_WIDTH_PX = 697;

const CASES = [
  { name: 'an empty range', days: 7, diary: makeBackup(), mostPages: 1 },
  {
    name: 'a typical week',
    days: 7,
    diary: seededDiary({ seed: 1, days: 14, noteLength: 100 }),
    mostPages: 2,
  },
  { name: '20 days', days: 20, diary: seededDiary({ seed: 2, days: 60 }), mostPages: 7 },
  {
    name: '90 days of 60 long labels and full notes',
    days: 90,
    mostPages: 110,
    diary: seededDiary({
      seed: 3,
      days: 180,
      noteLength: 4000,
      kinds: { emotion: 20, urge: 15, target: 10, skill: 10, medication: 5 },
      labelOf: (kind, index) =>
        `${index} ${kind} ${['W', '愤', 'worry ', 'i'][index % 4].repeat(40)}`.slice(0, 39) + '!',
    }),
  },
];

for (const { name, days, diary, mostPages } of CASES) {
  test(`the PDF of ${name} fits Letter and A4`, async ({ app, page, context }, testInfo) => {
    await app.startWith(diary, { pro: true });
    await app.customRange(dayAt(1 - days), TODAY);
    await app.tap('Preview');
    const html = await app.printedHtml(() => app.tap('Share PDF'));
    expect(await page.getByTitle('Report').getAttribute('srcdoc')).toBe(html);

    for (const format of ['Letter', 'A4']) {
      const pdf = await pdfOf(context, html, format);
      writeFileSync(testInfo.outputPath(`${format}.pdf`), pdf);
      const pages = await pdfPages(pdf);
      expect(pages.length).toBeLessThanOrEqual(mostPages);
      for (const { runs, width } of pages) {
        expect(runs.length).toBeGreaterThan(0);
        expect(
          runs.filter(
            (run) => run.size < 8.99 || run.left < MARGIN - 1 || run.right > width - MARGIN + 1,
          ),
        ).toEqual([]);
      }
    }

    // A table that fits a page is never split, so it needs no repeated header.
    const sheet = await context.newPage();
    await sheet.setViewportSize({ width: A4_TEXT_WIDTH_PX, height: LETTER_TEXT_HEIGHT_PX });
    await sheet.emulateMedia({ media: 'print' });
    await sheet.setContent(html);
    const tables = await sheet.locator('table').evaluateAll((all) =>
      all.map((table) => ({
        height: table.closest('.whole').offsetHeight,
        hasHeader: table.tHead !== null,
      })),
    );
    expect(tables.length).toBeGreaterThanOrEqual(Math.ceil(days / 7));
    expect(
      tables.filter(({ height, hasHeader }) => height > LETTER_TEXT_HEIGHT_PX || !hasHeader),
    ).toEqual([]);
  });
}

test('markup that is typed in loads nothing and runs nothing', async ({ app, context }) => {
  const markup = '<img src=x onerror="document.title=1"><script>document.title=1</script>';
  await app.firstRun();
  await app.type('Notes', markup);
  await app.save();
  await app.tab('Reports');
  await app.type('Name or initials', markup);
  await app.type('To talk about', markup);
  await app.tap('Preview');

  const sheet = await context.newPage();
  await sheet.setContent(await app.printedHtml(() => app.tap('Print')));
  await expect(sheet.getByText(markup)).toHaveCount(3);
  await expect(sheet.locator('script, img, [src], [href]')).toHaveCount(0);
  await expect(sheet.locator('meta[http-equiv]')).toHaveAttribute('content', /^default-src 'none'/);
});
