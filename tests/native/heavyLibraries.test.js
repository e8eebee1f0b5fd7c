// The other tests stand in for these two, which take longer to load than the rest of the app.
const { StyleSheet } = require('react-native');
const { angerDiary } = require('../support/diaries');
const { appTest } = require('../support/nativeApp');

jest.unmock('react-native-reanimated');
jest.unmock('react-native-gifted-charts');

const styleOf = (view) => StyleSheet.flatten(view.props.style) ?? {};

/** A bar fills a frame, which has its height. */
function heightOf(view) {
  const { height } = styleOf(view);
  return typeof height === 'number' ? height : heightOf(view.parent);
}

appTest('the real chart draws a 4, a gap and a 0, under a chip that really fades', async (app) => {
  await app.startWith(angerDiary({ '-2': 4, 0: 0 }));
  await app.tab('Reports');
  await app.openRow('Anger');
  const chart = await app.only('img', /^Anger by day\./);
  const heights = chart
    .findAll((node) => node.type === 'View' && styleOf(node).borderTopLeftRadius > 0)
    .map((bar) => (styleOf(bar).backgroundColor === 'transparent' ? null : heightOf(bar)));
  // The plot is 120 high, and the library takes one off for the axis.
  expect(heights).toEqual([(120 * 4) / 5 - 1, null, 3]);
});
