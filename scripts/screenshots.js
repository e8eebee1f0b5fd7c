// Redraws the README's pictures from dist/. The report's page needs pdftoppm, from Poppler.
const { chromium } = require('@playwright/test');
const sample = require('../tests/fixtures/four-weeks.json');
const { BrowserApp, PHONE } = require('../tests/support/browserApp');
const { pdfOf } = require('../tests/support/pdf');
const { launchOptions } = require('./chromium');
const { run } = require('./run');
const { serve } = require('./serve');

const FOLDER = 'docs/pictures';
// The sample's stress-test notes would only distract here.
const DIARY = {
  ...sample,
  dayCards: sample.dayCards.map((card) =>
    card.note.includes('<b>') ? { ...card, note: '' } : card,
  ),
};

async function main() {
  const site = await serve('dist');
  const browser = await chromium.launch(launchOptions());
  const context = await browser.newContext({ ...PHONE, deviceScaleFactor: 1.5 });
  const app = new BrowserApp(await context.newPage(), site.url);
  async function picture(name) {
    await app.page.waitForTimeout(500);
    await app.page.screenshot({ path: `${FOLDER}/${name}.png` });
  }

  await app.startWith(DIARY, { pro: true });
  await app.tab('Today');
  await picture('today');
  await app.tab('History');
  await picture('history');
  await app.tab('Reports');
  await app.tap('7 days', 'radio');
  await picture('reports');
  await app.tap('Preview');
  await picture('preview');

  const pdf = await pdfOf(context, await app.printedHtml(() => app.tap('Print')));
  run('pdftoppm', ['-gray', '-png', '-r', '90', '-', `${FOLDER}/report`], {
    input: pdf,
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  await browser.close();
  site.close();
}

main();
