const { Platform } = require('react-native');
const { angerDiary } = require('../support/diaries');
const { device } = require('../support/fakeDevice');

const lockedApp = (app) => app.startWith(angerDiary({}), { locked: true });

module.exports = (appTest) => {
  appTest(
    'the PIN is stored as a salted hash, on this device only; a failed write sets no lock',
    async (app) => {
      device.secrets.set('diary-pin', 'left by an earlier install');
      await app.firstRun();
      expect(device.secrets.size).toBe(0);

      device.broken.add('secret.write');
      await app.tab('Settings');
      await app.tap('Set a PIN');
      await app.enterPin('135790');
      await app.enterPin('135790');
      await app.see(/^Could not write to secure storage/);
      expect(device.query('SELECT lock_mode FROM settings')).toEqual([{ lock_mode: 'none' }]);

      device.broken.clear();
      await app.enterPin('135790');
      await app.enterPin('135790');
      await app.find('button', 'Remove lock');
      const [, record, options] = device.callsTo('secret.write').at(-1);
      expect(record).not.toContain('135790');
      expect(JSON.stringify(device.dump())).not.toContain(JSON.parse(record).pinHash);
      expect(options).toEqual({ keychainAccessible: 'whenUnlockedThisDeviceOnly' });
    },
  );

  appTest('a secret that is unreadable or gone leaves the diary locked', async (app) => {
    await lockedApp(app);
    const record = device.secrets.get('diary-pin');
    device.secrets.clear();
    await app.relaunch();
    await app.see(/stays locked/);
    device.secrets.set('diary-pin', record);
    device.broken.add('secret.read');
    await app.tap('Retry');
    await app.see(/stays locked/);

    // A guess that cannot be counted is not checked.
    device.broken = new Set(['secret.write']);
    await app.tap('Retry');
    await app.enterPin('2580');
    await app.see(/^The PIN was not checked.*Free some space on this device and try again/);
    device.broken.clear();
    await app.enterPin('2580');
    await app.find('button', 'Complete');
  });

  appTest('neither leaving the lock screen nor changing the clock gets past it', async (app) => {
    await lockedApp(app);
    for (let tries = 0; tries < 5; tries++) await app.enterPin('1111');
    await app.see(/^Too many tries/);
    jest.setSystemTime(Date.now() + 3600_000);
    await app.leaveFor(1000);
    await app.see('Locked');
    await app.find('button', '2', { disabled: true });
  });

  appTest('biometrics are asked once per lock, and fall back to the PIN', async (app) => {
    await app.firstRun();
    await app.setPin('2580');
    await app.tap('Use face or fingerprint');
    await app.enterPin('2580');
    await app.find('button', 'Stop using face or fingerprint');

    await app.relaunch();
    await app.setAppState('inactive');
    await app.setAppState('active');
    await app.see('Locked');
    expect(device.callsTo('biometrics')).toEqual([
      [expect.objectContaining({ disableDeviceFallback: true, biometricsSecurityLevel: 'strong' })],
    ]);
    device.biometrics.passes = true;
    await app.tap('Use face or fingerprint');
    await app.find('button', 'Complete');

    device.biometrics.enrolled = false;
    await app.leaveFor(61_000);
    await app.see(/Use your PIN/);
    await app.enterPin('2580');
    await app.find('button', 'Complete');

    device.biometrics.enrolled = true;
    device.broken.add('biometrics');
    await app.leaveFor(61_000);
    await app.see(/Use your PIN/);
  });

  appTest('with a lock set, the app switcher shows no content', async (app) => {
    await app.firstRun();
    await app.setAppState('inactive');
    expect(app.screen.queryByTestId('privacy-cover')).toBeNull();
    await app.setAppState('active');

    await app.setPin('2580');
    await app.setAppState('inactive');
    expect(app.screen.queryByTestId('privacy-cover')).not.toBeNull();
    expect(device.callsTo('capture.prevent')).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  });

  appTest('a backup that is ready only after the lock is never handed out', async (app) => {
    await app.firstRun();
    await app.setPin('2580');
    const exportButton = await app.prepareExport();
    let finishReading;
    device.beforeSql = () => {
      device.beforeSql = null;
      return new Promise((resume) => (finishReading = resume));
    };
    await app.tap(exportButton);
    await app.leaveFor(61_000);
    await app.act(finishReading);
    await app.enterPin('2580');
    await app.see(/^The diary locked before the file was ready/);
    expect([device.shared, device.files.size]).toEqual([[], 0]);
    expect(device.callsTo('closeSystemSheets')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });

  appTest('screens that Android rebuilds after a long absence come back locked', async (app) => {
    await app.firstRun();
    await app.setPin('2580');
    await app.setAppState('background');
    app.screen.unmount();
    await app.passTime(61_000);
    app.native.AppState.currentState = 'active';
    await app.mount();
    await app.see('Locked');
    expect(app.screen.queryByTestId('privacy-cover')).toBeNull();
  });
};
