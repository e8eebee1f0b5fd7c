const { angerDiary } = require('../support/diaries');

// The browser's twin of the guard is tried with real touches in tests/browser/doubleTap.spec.js.
module.exports = (test) => {
  test('on a phone, the root claims a second tap and lets deliberate ones through', async (app, expect) => {
    await app.startWith(angerDiary({}), { locked: true });
    const guard = () => app.screen.getByTestId('one-tap-guard').props;
    /** Sends a touch as React Native does, and says whether it reached the control. */
    async function touch(timestamp, pageX, control) {
      const event = { nativeEvent: { timestamp, pageX, pageY: 300 } };
      const isClaimed = guard().onStartShouldSetResponderCapture(event);
      if (isClaimed) guard().onResponderRelease(event);
      else await app.tap(control);
      guard().onTouchEnd(event);
      return !isClaimed;
    }

    expect([await touch(0, 100, '2'), await touch(80, 100, '2')]).toEqual([true, true]);
    await app.find('img', '2 digits entered');

    expect(await touch(1000, 200, 'Crisis help')).toBe(true);
    expect([await touch(1400, 210, 'Close'), await touch(1800, 200, 'Close')]).toEqual([
      false,
      false,
    ]);
    await app.find('button', 'Call 988');
    expect(await touch(1900, 100, 'Close')).toBe(true);
    expect(await touch(2500, 100, 'Crisis help')).toBe(true);
  });
};
