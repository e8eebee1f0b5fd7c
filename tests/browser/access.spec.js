const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('@playwright/test');
const { test } = require('../support/browserTest');
const { faultsAtDoubleSize } = require('../support/largeText');
const { TOURS } = require('../support/tour');

/** Runs in the page. A scale's cells share the width that there is, and a row's Clear is narrow. */
function smallTargets() {
  const least = (control) =>
    control.role === 'radio' || /^Clear |^\w+day, /.test(control.ariaLabel) ? 28 : 44;
  return [
    ...document.querySelectorAll(
      'button, [role=radio], [role=checkbox], [role=switch], [role=tab]',
    ),
  ]
    .filter(
      (control) =>
        control.checkVisibility({ visibilityProperty: true }) && !control.closest('[inert]'),
    )
    .filter((control) => control.offsetWidth < least(control) || control.offsetHeight < 44)
    .map((control) => `${control.ariaLabel}: ${control.offsetWidth} × ${control.offsetHeight}`);
}

test.use({ contextOptions: { reducedMotion: 'reduce' }, viewport: { width: 320, height: 640 } });

for (const [name, tour] of Object.entries(TOURS)) {
  test(`at 320 px, ${name}: axe finds nothing, targets are large, and 200% text fits`, async ({
    app,
    page,
  }, testInfo) => {
    await tour(app, async (screen) => {
      // The preview's frame runs no script, so axe cannot enter it.
      const axe = new AxeBuilder({ page })
        .setLegacyMode()
        .options({ iframes: false, resultTypes: ['violations'] });
      const found = (await axe.analyze()).violations.map(
        ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`,
      );
      expect.soft(found, screen).toEqual([]);
      expect.soft(await page.evaluate(smallTargets), screen).toEqual([]);

      const faults = await page.evaluate(faultsAtDoubleSize);
      expect.soft(faults, screen).toEqual([]);
      if (faults.length > 0 || process.env.SHOTS)
        await page.screenshot({ path: testInfo.outputPath(`${screen}.png`) });
      await page.evaluate(() => window.restoreTextSize());
    });
  });
}
