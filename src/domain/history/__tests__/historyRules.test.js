import { markOf, withGaps } from '../historyRules';

const days = ['2027-01-06', '2027-01-05', '2027-01-01'].map((date) => ({ date, status: 'draft' }));

test('a run of missing days between two cards is one row', () => {
  expect(withGaps(days).map((row) => row.range ?? row.date)).toEqual([
    '2027-01-06',
    '2027-01-05',
    { start: '2027-01-02', end: '2027-01-04' },
    '2027-01-01',
  ]);
});

test('only days from the first card to today can be missing', () => {
  const marks = ['2026-12-31', '2027-01-01', '2027-01-02', '2027-01-07'].map((date) =>
    markOf(date, days, '2027-01-01', '2027-01-06'),
  );
  expect(marks).toEqual([null, 'draft', 'missing', null]);
});
