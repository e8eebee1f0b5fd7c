const { expect } = require('@playwright/test');
const personalCard = require('../fixtures/personal-card.json');
const { test } = require('../support/browserTest');
const { DoubleTapper, REPEATS } = require('../support/doubleTapper');
const { THURSDAY_EVENING, TOURS } = require('../support/tour');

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

test('a double tap on any kind of control leaves the diary and the screen as one tap does', async ({
  browser,
  site,
}) => {
  const [seen, pressed] = [[], []];
  async function walk(tour) {
    const context = await browser.newContext({ reducedMotion: 'reduce' });
    const app = new DoubleTapper(await context.newPage(), site.url, SEED);
    await tour(app, async () => {});
    seen.push(...app.seen.filter(({ name }) => !REPEATS.test(name) && !LEAVES_THE_APP.test(name)));
    pressed.push(...app.pressed);
    await context.close();
  }
  // Side by side, since most of each is waiting for the app to come to rest.
  await Promise.all(Object.values(TOURS).map(walk));
  const tried = new Set(pressed.map(kindOf));
  expect([...new Set(seen.map(kindOf))].filter((kind) => !tried.has(kind))).toEqual([]);
});

test('in real time, second taps do nothing and deliberate repeats count', async ({ app, page }) => {
  await app.startWith(personalCard, { now: THURSDAY_EVENING, locked: true });
  await app.doubleTap('7', 'button', { times: 3, gap: 60 });
  await app.find('img', '3 digits entered');
  await app.doubleTap('Delete digit', 'button', { times: 3, gap: 60 });
  await app.find('img', '0 digits entered');
  for (const digit of '2580') await app.tap(digit);
  await app.doubleTap('Enter', 'button', { times: 4, gap: 150 });
  await app.see('No card yet');
  await app.expectCount('radio', /./, 0, { checked: true });

  await app.doubleTap('Crisis help', 'button', { gap: 400 });
  await app.control('button', 'Call 988').hover();
  await app.tap('Close');

  // The guard ends by itself, and never holds up a keyboard.
  await app.doubleTap('TIPP', 'checkbox', { gap: 900 });
  await app.find('checkbox', 'TIPP', { checked: false });
  await app.control('checkbox', 'TIPP').focus();
  for (const key of ['Space', 'Space', 'Space']) await page.keyboard.press(key);
  await app.find('checkbox', 'TIPP', { checked: true });
});
