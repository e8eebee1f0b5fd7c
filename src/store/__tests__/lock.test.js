import { angerDiary } from '../../../tests/support/diaries';
import { device } from '../../../tests/support/fakeDevice';
import { freezeDate, launchStores } from '../../../tests/support/stores';

const HOUR = 3600_000;

beforeEach(() => freezeDate('2027-01-06T12:00:00'));

/** Starts slow work, and is back after `milliseconds` before that work has ended. */
async function leaveDuring(app, milliseconds, work) {
  const result = work();
  app.lock.noteAppState('background');
  jest.setSystemTime(Date.now() + milliseconds);
  app.lock.noteAppState('active');
  return result;
}

async function lockedStores() {
  const app = await launchStores(angerDiary({}), { locked: true });
  await app.pin.readRecord();
  return app;
}

describe.each([
  [HOUR, false],
  [5000, true],
])('leaving for %i ms during', (away, staysOpen) => {
  test('the PIN check', async () => {
    const app = await lockedStores();
    await leaveDuring(app, away, () => app.pin.unlockWithPin('2580'));
    expect([app.lock.isUnlocked, app.pin.problem]).toEqual([staysOpen, null]);
    expect(app.pin.record.failedAttempts).toBe(0);
  });

  test('the biometric prompt', async () => {
    const app = await lockedStores();
    await app.lockSetup.setLockMode('pinBiometric');
    device.biometrics.passes = true;
    await leaveDuring(app, away, app.pin.unlockWithBiometrics);
    expect(app.lock.isUnlocked).toBe(staysOpen);
  });

  test('setting a first PIN', async () => {
    const app = await launchStores();
    await leaveDuring(app, away, () => app.lockSetup.setPin('2580'));
    expect([app.preferences.lockMode, app.lock.isUnlocked]).toEqual(['pin', staysOpen]);
  });

  test('changing the PIN', async () => {
    const app = await lockedStores();
    await app.pin.unlockWithPin('2580');
    await leaveDuring(app, away, () => app.lockSetup.setPin('1357'));
    expect(app.lock.isUnlocked).toBe(staysOpen);
  });

  test('the check that comes before removing the lock', async () => {
    const app = await lockedStores();
    await app.pin.unlockWithPin('2580');
    expect(await leaveDuring(app, away, () => app.pin.check('2580'))).toBe(staysOpen);
  });

  test('a purchase', async () => {
    const app = await lockedStores();
    const goAhead = jest.fn();
    await app.pro.offer('history', goAhead);
    await leaveDuring(app, away, app.pro.buy);
    expect(app.preferences.proUnlocked).toBe(true);
    expect(goAhead).toHaveBeenCalledTimes(Number(staysOpen));
  });
});

test('a PIN changed while the diary locked is the one that opens it', async () => {
  const app = await lockedStores();
  await app.pin.unlockWithPin('2580');
  const changing = leaveDuring(app, HOUR, () => app.lockSetup.setPin('1357'));
  await app.pin.readRecord();
  await changing;
  await app.pin.unlockWithPin('2580');
  expect(app.lock.isUnlocked).toBe(false);
  await app.pin.unlockWithPin('1357');
  expect(app.lock.isUnlocked).toBe(true);
});

test('with secure storage full, the right PIN says to free space, and works afterwards', async () => {
  const app = await lockedStores();
  device.broken.add('secret.write');
  await app.pin.unlockWithPin('2580');
  expect(app.pin.problem).toMatch(/^The PIN was not checked.*Free some space.*try again\.$/);
  device.broken.clear();
  await app.pin.unlockWithPin('2580');
  expect([app.lock.isUnlocked, app.pin.problem]).toEqual([true, null]);
});

test('a report that is ready only after a lock and an erase is never handed out', async () => {
  const app = await lockedStores();
  const open = require('../systemSheetGuard').systemSheetGuard();
  await leaveDuring(app, HOUR, () => {});
  await app.erase.eraseEverything();
  const showSheet = jest.fn();
  await expect(open(showSheet)).rejects.toThrow(/locked before the file was ready/);
  expect(showSheet).not.toHaveBeenCalled();
});
