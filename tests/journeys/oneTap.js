const sample = require('../fixtures/four-weeks.json');

// The browser's twin of the guard is tried with real touches in tests/browser/doubleTap.spec.js.
module.exports = (test) => {
  test('on a phone, the root hides a second tap and lets deliberate ones through', async (app, expect) => {
    await app.startWith(sample, { locked: true });
    const guard = () => app.screen.getByTestId('one-tap-guard').props;
    /** Sends a touch as React Native does, and says whether it reached the control. */
    async function touch(timestamp, pageX, control) {
      const event = { nativeEvent: { timestamp, pageX, pageY: 300 }, stopPropagation: jest.fn() };
      // While a view above it is the responder, a ScrollView does not scroll.
      expect(guard().onStartShouldSetResponderCapture(event)).toBe(false);
      const isHidden = event.stopPropagation.mock.calls.length > 0;
      if (!isHidden) await app.tap(control);
      await app.act(() => guard().onTouchEnd(event));
      return !isHidden;
    }

    expect([await touch(0, 100, '2'), await touch(80, 100, '5')]).toEqual([true, true]);
    await app.find('img', '2 digits entered');

    expect(await touch(1000, 200, 'Crisis help')).toBe(true);
    expect([await touch(1400, 210, 'Close'), await touch(1800, 200, 'Close')]).toEqual([
      false,
      false,
    ]);
    await app.find('button', 'Call 988');
    expect(await touch(1900, 100, 'Close')).toBe(true);
    expect(await touch(2500, 100, 'Crisis help')).toBe(true);
    await app.tap('Close');

    // Move up follows its row, once for each tap.
    await app.enterPin('80');
    await app.openItems();
    await app.tap('Reorder');
    await touch(4000, 100, 'Move Shame up');
    expect(await touch(4200, 100, 'Move Fear up')).toBe(false);
    const names = app
      .controls('button', /^Move .* up$/)
      .map(({ props }) => props.accessibilityLabel);
    expect(names.indexOf('Move Shame up')).toBe(1);
  });
};
