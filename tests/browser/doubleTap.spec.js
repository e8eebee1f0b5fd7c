const personalCard = require('../fixtures/personal-card.json');
const { test } = require('../support/browserTest');
const { THURSDAY_EVENING } = require('../support/tour');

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
