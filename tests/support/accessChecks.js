const { source: axeSource } = require('axe-core');
const { faultsAtDoubleSize } = require('./largeText');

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

/** Runs in the page. The preview's frame runs no script, so axe cannot enter it. */
async function axeViolations() {
  const { violations } = await window.axe.run({ iframes: false, resultTypes: ['violations'] });
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

async function axeFinds(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axeSource);
  return page.evaluate(axeViolations);
}

/** What axe finds, the targets that are too small, and what does not fit at 200% text. */
async function accessFaults(page) {
  const faults = [
    ...(await axeFinds(page)),
    ...(await page.evaluate(smallTargets)),
    ...(await page.evaluate(faultsAtDoubleSize)),
  ];
  await page.evaluate(() => window.restoreTextSize());
  return faults;
}

module.exports = { accessFaults, axeFinds };
