const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('@playwright/test');
const sample = require('../fixtures/four-weeks.json');
const { test } = require('../support/browserTest');

const LONG_LABEL = 'Overwhelmed/hopeless, unable to start it';

/** Visits every screen and dialog, calling `check` with its name. */
async function tour(app, check) {
  await app.launch();
  await app.find('button', 'I understand');
  await check('disclaimer');
  await app.tap('I understand');
  await app.restore(sample);
  await check('settings');
  await app.openItems();
  await app.addItem('emotion', LONG_LABEL);
  await check('items');
  await app.tap('Rename Joy');
  await check('rename');
  await app.tap('Cancel');

  await app.tab('Today');
  await app.answer(LONG_LABEL, 3);
  await check('card');
  await app.save();
  for (const [name, opener, closer] of [
    ['date picker', /^Choose a date/, 'Cancel'],
    ['crisis', 'Crisis help', 'Close'],
  ]) {
    await app.tap(opener);
    await app.control('button', closer).hover();
    await check(name);
    await app.tap(closer);
  }

  await app.tab('History');
  await app.find('button', /^Card of/);
  await check('history');
  await app.openInHistory('January 6');
  await check('read-only card');
  await app.tab('Chains');
  await app.find('button', /^Drank after/);
  await check('chains');
  await app.tap(/^Drank after/);
  await app.see('Behavior chain');
  await check('chain editor');
  await app.tab('Reports');
  await app.tap('Custom', 'radio');
  await check('Pro prompt');
  await app.tap('Buy');
  await app.tap('Custom', 'radio');
  await app.see('3 logged');
  await check('reports');
  await app.setPin('2580');
  await app.relaunch();
  await app.find('button', 'Enter');
  await check('lock');
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('axe-core finds nothing, and every target is 44 px', async ({ app, page }) => {
  await tour(app, async (screen) => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
    expect.soft(found, screen).toEqual([]);

    const small = await page.evaluate(() =>
      [
        ...document.querySelectorAll(
          'button, [role=radio], [role=checkbox], [role=switch], [role=tab]',
        ),
      ]
        .filter(
          (control) =>
            control.checkVisibility({ visibilityProperty: true }) && !control.closest('[inert]'),
        )
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map((control) => control.ariaLabel),
    );
    expect.soft(small, screen).toEqual([]);
  });
});

/** Doubles the text as a phone's largest setting does, and lists what then overlaps or spills. */
function faultsAtDoubleSize() {
  const inView = (element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[inert], [role=tablist], [aria-hidden=true]');
  const texts = [...document.querySelectorAll('#root [dir=auto], #root [dir=auto] span')].filter(
    inView,
  );
  const sizes = texts
    .map((text) => getComputedStyle(text))
    .map(({ fontSize, lineHeight }) => [fontSize, lineHeight]);
  texts.forEach((text, index) => {
    if (text.dataset.doubled) return;
    const [fontSize, lineHeight] = sizes[index].map((size) =>
      size.replace(/[\d.]+/, (px) => px * 2),
    );
    Object.assign(text.style, { fontSize, lineHeight });
    text.dataset.doubled = 'yes';
  });

  const scrollerOf = (element) =>
    !element || getComputedStyle(element).overflowY === 'auto'
      ? element
      : scrollerOf(element.parentElement);
  const boxes = texts
    .filter((text) => text.matches('[dir=auto]') && text.textContent.trim())
    .map((text) => ({ text, box: text.getBoundingClientRect(), scroller: scrollerOf(text) }));
  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1;
  return boxes.flatMap(({ text, box, scroller }, index) => {
    const spills =
      box.left < 0 || box.right > innerWidth || text.scrollWidth > text.clientWidth + 1;
    const hits = boxes
      .slice(index + 1)
      .some((other) => other.scroller === scroller && overlap(box, other.box));
    return spills || hits ? [text.textContent.slice(0, 40)] : [];
  });
}

test('at 320 px with 200% text, nothing overlaps or spills', async ({ app, page }, testInfo) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await tour(app, async (screen) => {
    expect.soft(await page.evaluate(faultsAtDoubleSize), screen).toEqual([]);
    await page.screenshot({ path: testInfo.outputPath(`${screen}.png`) });
  });
});
