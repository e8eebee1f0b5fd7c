const { angerDiary } = require('../support/diaries');
const { device } = require('../support/fakeDevice');
const { launchStores } = require('../support/stores');

module.exports = () => {
  test.each([
    [{ error: 'user_cancel' }, null],
    [{ error: 'system_cancel' }, null],
    [{ error: 'lockout' }, expect.stringMatching(/too many tries\. Use your PIN\.$/)],
    [{ error: 'missing_usage_description' }, expect.stringMatching(/not allowed to use Face ID/)],
    [{ enrolled: false }, expect.stringMatching(/(set up|on this phone)\. Use your PIN\.$/)],
    [{ error: 'unknown: -1, Odd' }, 'Face or fingerprint unlock did not work. Use your PIN.'],
  ])('%j stays locked, and says why unless it is a cancel', async (outcome, problem) => {
    const app = await launchStores(angerDiary({}), { locked: true });
    await require('../../src/store/preferencesStore').changePreferences({
      lockMode: 'pinBiometric',
    });
    await app.pin.readRecord();
    Object.assign(device.biometrics, outcome);
    await app.pin.unlockWithBiometrics();
    expect(device.callsTo('biometrics')).toHaveLength(1);
    expect([app.lock.isUnlocked, app.pin.problem]).toEqual([false, problem]);
  });
};
