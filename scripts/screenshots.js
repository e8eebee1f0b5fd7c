// Redraws docs/pictures from dist/. The report's pages need pdftoppm, from Poppler.
const { chromium } = require('@playwright/test');
const personalCard = require('../tests/fixtures/personal-card.json');
const { BrowserApp, PHONE } = require('../tests/support/browserApp');
const { pdfOf } = require('../tests/support/pdf');
const { THURSDAY_EVENING } = require('../tests/support/tour');
const { launchOptions } = require('./chromium');
const { run } = require('./run');
const { serve } = require('./serve');

const FOLDER = 'docs/pictures';
const HARD_DAY = '2027-01-02';

async function main() {
  const site = await serve('dist');
  const browser = await chromium.launch(launchOptions());
  const context = await browser.newContext({ ...PHONE, deviceScaleFactor: 1.5 });
  const app = new BrowserApp(await context.newPage(), site.url);

  async function picture(name) {
    await app.page.waitForTimeout(500);
    await app.page.screenshot({ path: `${FOLDER}/${name}.png` });
  }
  async function firstPage(name) {
    const pdf = await pdfOf(context, await app.printedHtml(() => app.tap('Print')));
    run('pdftoppm', ['-gray', '-png', '-r', '110', '-singlefile', '-', `${FOLDER}/${name}`], {
      input: pdf,
      stdio: ['pipe', 'inherit', 'inherit'],
    });
  }

  await app.startWith(personalCard, { pro: true, now: THURSDAY_EVENING });
  for (const [label, value] of Object.entries({ Sadness: 2, Fear: 0, Shame: 4 }))
    await app.answer(label, value);
  await picture('today');
  await app.tap('Discard');
  await app.tap('Discard changes');
  await app.openDay(HARD_DAY);
  await picture('complete');

  await app.nameReport('S. K.');
  await app.choosePeriod('Since last session');
  await app.tap('Thursday', 'radio');
  await app.type('To talk about', 'Saturday night, and the new dose.');
  await app.field('To talk about').blur();
  await app.page.mouse.move(195, 400);
  await app.page.mouse.wheel(0, -2000);
  await picture('reports');
  await app.tap('Preview');
  await picture('preview');
  await firstPage('report-week');
  await app.tap('Back');
  await app.choosePeriod('30 days');
  await app.tap('Preview');
  await firstPage('report-30-days');

  await browser.close();
  site.close();
}

main();
