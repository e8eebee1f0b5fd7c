const { periodInForce, periodProblem, rangeOf } = require('../rangeRules');

const THURSDAY = '2027-01-07';
const custom = (start, end) => ({ preset: 'custom', range: { start, end } });

test.each([
  ['Wednesday', 3, false, '2027-01-06', THURSDAY],
  ['Friday', 5, false, '2027-01-01', THURSDAY],
  ['Sunday', 7, true, '2027-01-03', THURSDAY],
  ['today, with no card yet', 4, false, '2026-12-31', '2027-01-06'],
  ['today, with a card', 4, true, '2026-12-31', THURSDAY],
])('since a session whose day is %s', (_, weekday, todayHasCard, start, end) => {
  expect(rangeOf({ preset: 'session', weekday }, THURSDAY, todayHasCard)).toEqual({ start, end });
});

test.each([
  ['week', '2027-01-04'],
  ['7', '2027-01-01'],
  ['14', '2026-12-25'],
  ['30', '2026-12-09'],
])('the preset %s starts on %s and ends today', (preset, start) => {
  expect(rangeOf({ preset }, THURSDAY, false)).toEqual({ start, end: THURSDAY });
});

test('a preset that cannot be used falls back to this week', () => {
  const inForce = (reportPreset, sessionWeekday, isPro) =>
    periodInForce({ reportPreset, sessionWeekday }, custom('', '').range, {
      isPro,
      today: THURSDAY,
    });
  for (const preset of ['session', '7', '14', '30', 'custom']) {
    expect(inForce(preset, 4, false)).toEqual({ preset: 'week' });
    expect(inForce(preset, 4, true).preset).toBe(preset);
  }
  expect(inForce('session', null, true)).toEqual({ preset: 'week' });
});

test.each([
  ['2026-10-09', THURSDAY, /91 days, over the 90-day limit/],
  ['2027-01-01', '2027-01-08', /in the future/],
  ['2027-01-05', '2027-01-04', /start date is after the end/],
  ['2026-02-30', THURSDAY, /Enter the start date/],
  ['2027-01-01', '7/1/27', /Enter the end date/],
])('%s to %s is refused', (start, end, reason) => {
  expect(periodProblem(custom(start, end), THURSDAY)).toMatch(reason);
});

test('one day and 90 days are allowed', () => {
  for (const start of [THURSDAY, '2026-10-10'])
    expect(periodProblem(custom(start, THURSDAY), THURSDAY)).toBeNull();
});
