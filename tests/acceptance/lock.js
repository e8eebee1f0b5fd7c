const { angerDiary } = require('../support/diaries');

module.exports = (test) => {
  test('check 10: five wrong PINs mean a 30 s wait', async (app) => {
    await app.startWith(angerDiary({}), { locked: true });
    for (let tries = 0; tries < 5; tries++) await app.enterPin('1111');
    await app.see(/^Too many tries\. Try again in (30|29) seconds/);

    await app.passTime(15_000);
    await app.relaunch();
    await app.find('button', '2', { disabled: true });
    await app.tap('Crisis help');
    await app.find('button', 'Call 988');
    await app.tap('Close');

    await app.passTime(15_000);
    await app.enterPin('1111');
    await app.see(/^Too many tries\. Try again in (60|59) seconds/);
    await app.passTime(60_000);
    await app.enterPin('2580');
    await app.find('button', 'Complete');
  });
};
