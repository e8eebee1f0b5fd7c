// The other tests stand in for these two, which take longer to load than the rest of the app.
const { angerDiary } = require('../support/diaries');
const { appTest } = require('../support/nativeApp');

jest.unmock('react-native-reanimated');
jest.unmock('react-native-gifted-charts');

appTest('the real selection fade and the real chart render', async (app) => {
  await app.startWith(angerDiary({ '-2': 4, 0: null }));
  await app.tab('Today');
  await app.answer('Anger', 0);
  await app.save();
  await app.tab('Reports');
  const chart = await app.only('img', /^Anger by day\. Jan 4: 4, Jan 6: 0\./);
  await app.act(() => chart.props.onLayout({ nativeEvent: { layout: { width: 320 } } }));
  expect(chart.findAllByType('RNSVGCircle')).toHaveLength(2);
});
