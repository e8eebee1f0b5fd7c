const { AccessibilityInfo, BackHandler, DeviceEventEmitter, Platform } = require('react-native');
const { angerDiary } = require('../support/diaries');
const { device } = require('../support/fakeDevice');

const isIos = Platform.OS === 'ios';
const pressBack = (app) => app.act(() => DeviceEventEmitter.emit('hardwareBackPress'));

module.exports = (appTest) => {
  appTest('the links open the dialer and messages, even when the diary cannot', async (app) => {
    device.broken.add('sqlite.open');
    await app.launch();
    await app.see('The diary did not open');
    await app.tap('Crisis help');
    expect(app.screen.getByLabelText('Help is available now').props.accessibilityViewIsModal).toBe(
      true,
    );
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Help is available now',
    );
    for (const name of ['Call 911', 'Call 988', 'Text 988', 'Text HOME to 741741'])
      await app.tap(name);
    expect(device.callsTo('openURL').flat()).toEqual([
      'tel:911',
      'tel:988',
      'sms:988',
      `sms:741741${isIos ? '&' : '?'}body=HOME`,
    ]);

    device.broken.add('openURL');
    await app.tap('Call 988');
    await app.see(/could not open that/);
  });

  if (isIos) return;

  appTest('Back closes the sheet, a dialog and a screen, one at a time', async (app) => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    await app.firstRun();
    await app.tap('Crisis help');
    app.screen.UNSAFE_getByType('BottomSheet');
    await pressBack(app);
    expect(app.wholeScreen()).not.toMatch(/Call 988/);

    await app.openItems();
    await app.tap('Add emotion');
    await app.field('Name');
    await pressBack(app);
    await app.find('button', 'Add emotion');
    await pressBack(app);
    await app.find('button', 'Erase all data');
    await pressBack(app);
    await app.find('button', 'Complete');
    expect(exitApp).not.toHaveBeenCalled();
    await pressBack(app);
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  appTest('Back closes the sheet first, also when the diary unlocked beneath it', async (app) => {
    await app.startWith(angerDiary({}), { locked: true });
    await app.enterPin('2580');
    await app.tab('History');
    await app.leaveFor(61_000);
    await app.tap('Crisis help');
    // As a fingerprint does.
    await app.act(() => require('../../src/store/lockStore').useLockStore.getState().unlock());
    await app.see('Call 988');
    await pressBack(app);
    expect(app.wholeScreen()).not.toMatch(/Call 988/);
    await app.find('tab', 'History', { selected: true });
  });
};
