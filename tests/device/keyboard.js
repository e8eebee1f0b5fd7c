const { Dimensions, StyleSheet } = require('react-native');
const { device } = require('../support/fakeDevice');

const KEYBOARD = 336;
const TAB_BAR = 56;

/** The nearest view around `node` whose props hold `wanted`. */
function around(node, wanted) {
  return wanted(node.props) ? node : around(node.parent, wanted);
}
const styleOf = (props) => StyleSheet.flatten(props.style) ?? {};

module.exports = (appTest) => {
  appTest('the keyboard hides no bar, cursor, dialog or Crisis help', async (app) => {
    const raiseKeyboard = () => app.act(() => device.setKeyboardHeight(KEYBOARD));
    await app.firstRun();
    await raiseKeyboard();
    const bar = around(await app.only('button', 'Complete'), (props) => styleOf(props).transform);
    expect(styleOf(bar.props).transform).toEqual([{ translateY: TAB_BAR - KEYBOARD }]);

    await app.act(() => bar.props.onLayout({ nativeEvent: { layout: { height: 120 } } }));
    const notes = await app.field('Notes');
    expect([notes.props.multiline, notes.props.scrollEnabled]).toEqual([true, false]);
    expect(around(notes, (props) => props.bottomOffset).props.bottomOffset).toBeGreaterThan(120);

    await app.tap('Crisis help');
    expect(device.keyboard.height).toBe(0);
    // While the keyboard is still sliding away, the first tap must not be spent on it.
    around(await app.only('button', 'Call 988'), (props) => props.keyboardShouldPersistTaps);
    await app.tap('Close');

    await app.openItems();
    await app.tap('Add emotion');
    await raiseKeyboard();
    const dialog = around(
      await app.field('Name'),
      (props) => styleOf(props).top && styleOf(props).maxHeight,
    );
    const { top, maxHeight } = styleOf(dialog.props);
    expect(top + maxHeight).toBeLessThan(Dimensions.get('window').height - KEYBOARD);
  });
};
