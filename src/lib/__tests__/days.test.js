import { dayList, rangeWithYear } from '../dayLabels';
import { isRealDay, mondayOf, monthOf, rangeLength, shiftDay } from '../days';

test('steps over leap days, year ends and clock changes', () => {
  expect(shiftDay('2028-02-28', 1)).toBe('2028-02-29');
  expect(shiftDay('2027-01-01', -1)).toBe('2026-12-31');
  expect(rangeLength({ start: '2026-03-07', end: '2026-11-02' })).toBe(241);
});

test('a week starts on Monday, and Sunday ends it', () => {
  expect(['2027-01-04', '2027-01-06', '2027-01-10'].map(mondayOf)).toEqual(
    Array(3).fill('2027-01-04'),
  );
});

test('the month after the 31st is the next month', () => {
  expect(monthOf('2027-01-31', 1)).toEqual({ start: '2027-02-01', end: '2027-02-28' });
});

test.each(['2027-02-29', '2027-13-01', '2027-1-6', '01/06/2027', '', '2027-01-06T00:00'])(
  '"%s" is no day',
  (text) => {
    expect(isRealDay(text)).toBe(false);
  },
);

test('labels name each month and year once', () => {
  expect(dayList(['2026-12-26', '2026-12-31', '2027-01-03'])).toBe('Dec 26, 31, Jan 3');
  expect(rangeWithYear({ start: '2026-12-24', end: '2027-01-06' })).toBe(
    'Dec 24, 2026 – Jan 6, 2027',
  );
});
