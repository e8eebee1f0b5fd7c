const { angerDiary } = require('../support/diaries');

module.exports = (test) => {
  test('a cancelled, failed or unanswered purchase leaves the free tier', async (app) => {
    await app.startWith(angerDiary({}));
    await app.tab('Settings');
    await app.tap('Restore purchase');
    await app.see('The store has no purchase to restore.');
    for (const [outcome, message] of [
      ['Cancel the purchase', /^The purchase was cancelled/],
      ['Fail', /^The purchase failed/],
      ['Time out', /^The store could not be reached/],
    ]) {
      await app.tap(outcome, 'radio');
      await app.tap('Unlock Pro');
      await app.tap('Buy');
      await app.passTime(4000);
      await app.see(message);
      await app.tap('Not now');
    }
    await app.dontSee(/could not be reached/);

    await app.tap('Succeed', 'radio');
    await app.tap('Unlock Pro');
    await app.tap('Buy');
    await app.see('Pro is unlocked. Thank you.');
    await app.passTime(13_000);
    await app.dontSee('Pro is unlocked. Thank you.');
  });
};
