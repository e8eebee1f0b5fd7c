const fs = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { expect } = require('@playwright/test');
const { serve } = require('../../scripts/serve');
const { BrowserApp } = require('../support/browserApp');
const { test } = require('../support/browserTest');
const { angerDiary } = require('../support/diaries');

const NOTE = 'This browser may not keep your diary';

const untilCached = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

function cachedPaths(page) {
  return page.evaluate(async () => {
    const requests = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return requests.flat().map(({ url }) => url.replace(`${location.origin}/`, '').split('?')[0]);
  });
}

/** Chromium's conditions, spelled out: its headless shell finds every page installable. */
async function expectInstallable(page, devtools) {
  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { icons, ...manifest } = JSON.parse(data);
  expect(manifest).toMatchObject({ name: 'Diary Card', start_url: '/', display: 'standalone' });
  async function sizeOf(src) {
    const { width, height } = await createImageBitmap(await (await fetch(src)).blob());
    return `${width}x${height}`;
  }
  for (const { src, sizes } of icons) expect(await page.evaluate(sizeOf, src)).toBe(sizes);
  expect(icons.map(({ sizes }) => sizes)).toEqual(expect.arrayContaining(['192x192', '512x512']));
}

/** Gives the site in `folder` a new main script, as a release does, and takes the old one away. */
function release(folder) {
  const read = (file) => fs.readFileSync(join(folder, file), 'utf8');
  const script = read('index.html').match(/_expo[^"]*\/index-\w+\.js/)[0];
  const renamed = script.replace('index-', 'index-next');
  fs.writeFileSync(join(folder, renamed), `window.isNextRelease = true;${read(script)}`);
  fs.rmSync(join(folder, script));
  fs.writeFileSync(join(folder, 'index.html'), read('index.html').replace(script, renamed));
  // By hand, because Workbox takes seconds to write the same worker with this list.
  const worker = read('sw.js').replace(script, renamed);
  fs.writeFileSync(join(folder, 'sw.js'), worker.replace(/"index.html",revision:"/, '$&next'));
  return { script, renamed };
}

test.describe('with its service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('visited once, the site works with no network', async ({ context, page }) => {
    const site = await serve('dist');
    await new BrowserApp(page, site.url).launch();
    await untilCached(page);
    const devtools = await context.newCDPSession(page);
    await expectInstallable(page, devtools);
    await devtools.send('Network.clearBrowserCache');
    await page.close();
    site.close();
    await context.setOffline(true);

    const app = new BrowserApp(await context.newPage(), `${site.url}?from=bookmark`);
    const failed = [];
    context.on('requestfailed', (request) => failed.push(request.url()));
    await app.firstRun();
    await app.answer('Anger', 4);
    await app.save();
    await app.tap('Crisis help');
    await app.find('button', 'Call 988');
    await app.tap('Close');
    await app.tab('Reports');
    expect(await app.printedText()).toMatch(/Anger.*4/);
    expect(failed).toEqual([]);

    const files = fs
      .readdirSync('dist', { recursive: true })
      .filter((file) => fs.statSync(join('dist', file)).isFile())
      .filter((file) => !['sw.js', 'metadata.json'].includes(file));
    expect((await cachedPaths(app.page)).sort()).toEqual(files.sort());
  });

  test('a release waits for the open page, then keeps the diary', async ({ context, page }) => {
    const folder = fs.mkdtempSync(join(tmpdir(), 'diary-site-'));
    fs.cpSync('dist', folder, { recursive: true });
    let site = await serve(folder);
    const app = new BrowserApp(page, site.url);
    await app.startWith(angerDiary({ '-1': 4 }));
    await untilCached(page);
    await app.type('Notes', 'Not saved yet');

    const { script, renamed } = release(folder);
    site.close();
    site = await serve(folder, Number(new URL(site.url).port));
    await page.evaluate(async () => {
      const { installing } = await (await navigator.serviceWorker.ready).update();
      await new Promise((onInstalled) => installing.addEventListener('statechange', onInstalled));
    });
    await app.type('Notes', 'Not saved yet, and still being written');
    await app.relaunch();
    await app.expectValue('Notes', 'Not saved yet, and still being written');
    expect(await page.evaluate(() => window.isNextRelease)).toBeUndefined();

    const [, nextWorker] = context.serviceWorkers();
    await page.close();
    await expect.poll(() => nextWorker.evaluate(() => self.serviceWorker.state)).toBe('activated');
    site.close();
    const next = new BrowserApp(await context.newPage(), site.url);
    await next.launch();
    await next.expectValue('Notes', 'Not saved yet, and still being written');
    expect(await next.page.evaluate(() => window.isNextRelease)).toBe(true);
    await next.openInHistory('January 5');
    await next.expectStored('Anger', 4);
    const cached = await cachedPaths(next.page);
    expect([cached.includes(script), cached.includes(renamed)]).toEqual([false, true]);
    fs.rmSync(folder, { recursive: true });
  });
});

test('a refusal to keep the diary is said once, after the card is done', async ({ app, page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => Boolean(window.isInstalled);
  });
  await app.startWith(angerDiary({}));
  await app.answer('Anger', 2);
  await app.dontSee(NOTE);
  await app.save();
  await app.see(NOTE);
  await app.see(/Add to Home Screen/);

  await page.evaluate(() => {
    async function prompt() {
      window.isInstalled = true;
      window.dispatchEvent(new Event('appinstalled'));
    }
    window.dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await app.tap('Install the app');
  await app.dontSee(NOTE);

  await app.relaunch();
  await app.tap('Make a backup');
  await app.find('button', 'Export backup');
  await app.tap('Got it');
  await app.relaunch();
  await app.tab('Settings');
  await app.find('button', 'Export backup');
  await app.dontSee(NOTE);
});

test('Crisis help opens even when the code for its sheet never arrives', async ({ app, page }) => {
  await page.route('**/Sheet-*.js', (route) => route.abort());
  await app.startWith(angerDiary({}));
  await app.see(/^Part of the app did not load/);
  await app.tap('Crisis help');
  await app.find('button', 'Call 988');
});
