import { monthOf } from '../../../lib/days';
import { gapWords, historyRows, markOf } from '../historyRules';

const TODAY = '2027-01-06';

function listing(dates, { month = TODAY, nextCardDay = null } = {}) {
  const days = dates.map((date) => ({ date, status: 'draft' }));
  return { month: monthOf(month), days, nextCardDay, loggedSpan: { start: dates.at(-1) } };
}

const lines = (...args) =>
  historyRows(listing(...args), TODAY).map((row) =>
    row.range ? gapWords(row.range, TODAY) : row.date,
  );

test('a run of missing days is one line, with years when it is not of this year', () => {
  expect(lines(['2027-01-06', '2027-01-04', '2027-01-03', '2024-12-31', '2024-12-29'])).toEqual([
    '2027-01-06',
    'No card: Tue, Jan 5',
    '2027-01-04',
    '2027-01-03',
    'No cards for 732 days: Jan 1, 2025 – Jan 2, 2027',
    '2024-12-31',
    'No card: Mon, Dec 30, 2024',
    '2024-12-29',
  ]);
});

test('the newest run ends yesterday, also under a card dated tomorrow', () => {
  const run = ['No cards for 3 days: Jan 3 – Jan 5', '2027-01-02'];
  expect(lines(['2027-01-02'])).toEqual(run);
  expect(lines(['2027-01-07', '2027-01-02'])).toEqual(['2027-01-07', ...run]);
  expect(lines(['2027-01-05'])).toEqual(['2027-01-05']);
});

test('an earlier month opens with the whole run that it ends in, and with no later one', () => {
  const november = { month: '2026-11-01', nextCardDay: '2026-12-10' };
  expect(lines(['2026-11-28'], november)[0]).toBe('No cards for 11 days: Nov 29 – Dec 9, 2026');
  expect(lines(['2026-11-30'], november)).toEqual(['2026-11-30']);
});

test('only days from the first card to today can be missing', () => {
  const marks = ['2026-12-31', '2027-01-01', '2027-01-02', '2027-01-07'].map((date) =>
    markOf(date, listing(['2027-01-01']), TODAY),
  );
  expect(marks).toEqual([null, 'draft', 'missing', null]);
});
