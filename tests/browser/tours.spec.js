// Each screen is checked for access, and each tap on the way is a double tap, which must leave the
// diary and the screen as one tap does.
const { expect } = require('@playwright/test');
const { accessFaults } = require('../support/accessChecks');
const { test } = require('../support/browserTest');
const { DoubleTapper, REPEATS } = require('../support/doubleTapper');
const { TOURS } = require('../support/tour');

const SEED = 20270107;

/** These hand over to the phone's dialer or messages. */
const LEAVES_THE_APP = /^(Call|Text) /;

/** "Clear Anger" and "Clear Joy" are one kind of control, and so are all the days of a calendar. */
function kindOf({ role, name }) {
  if (role !== 'button') return role;
  const [words] = name.match(
    /^(Clear(?! day| the)|Archive|Unarchive|Rename or|Rate|Remove rating|Rest are|Delete link|Pick the|Add(?= (emotion|urge|medication)))|^[^:,]*/,
  );
  if (/^\w+day$|^\w{3} \d+$/.test(words)) return 'a day';
  return / Change: /.test(name) ? 'a row of the report' : words.replace(/ \w+day$/, '');
}

const [seen, pressed] = [[], []];

test.describe.configure({ mode: 'serial', timeout: 240_000 });
test.use({ contextOptions: { reducedMotion: 'reduce' }, viewport: { width: 320, height: 640 } });

for (const [name, tour] of Object.entries(TOURS)) {
  test(`${name}: double taps act once, axe finds nothing, and 200% text fits 320 px`, async ({
    page,
    site,
  }) => {
    const app = new DoubleTapper(page, site.url, SEED);
    await tour(app, async (screen) => expect.soft(await accessFaults(page), screen).toEqual([]));
    seen.push(...app.seen.filter(({ name }) => !REPEATS.test(name) && !LEAVES_THE_APP.test(name)));
    pressed.push(...app.pressed);
  });
}

test('the tours double-tapped every kind of control that they saw', () => {
  const tried = new Set(pressed.map(kindOf));
  expect(tried.size).toBeGreaterThan(0);
  expect([...new Set(seen.map(kindOf))].filter((kind) => !tried.has(kind))).toEqual([]);
});
