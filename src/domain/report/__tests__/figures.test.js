import expected from '../../../../tests/fixtures/four-weeks.14-day-figures.json';
import sample from '../../../../tests/fixtures/four-weeks.json';
import { daysEnding, diaryOf, reportOf, rowsIn } from '../../../../tests/support/reports';
import { figureText } from '../figures';
import { markPaths } from '../markPaths';

const YES = { acted: true };
const NO = { acted: false };
const TAKEN = { medStatus: 'taken' };
const times = (count, answer) => Array(count).fill(answer);
const ratings = (...values) => values.map((value) => (value === undefined ? null : { value }));

/** One item's row, from its answers in the period before and in this one. Null is a missing day. */
function rowOf(kind, before, now) {
  const length = Math.max(before.length, now.length);
  const padded = (answers) => [...times(length - answers.length, null), ...answers];
  const diary = diaryOf([{ kind }, [...padded(before), ...padded(now)]]);
  return rowsIn(reportOf(diary, daysEnding(length)))[0];
}

const shown = ({ previous, current, change }) => [previous, current, change].map(figureText);
const detailsOf = (row, period) =>
  Object.fromEntries(row.details.slice(1).map((detail) => [detail.term, detail[period]]));

describe('the four-week sample, against figures that were worked out separately', () => {
  const report = reportOf(sample, daysEnding(14));
  const minus = (text) => text?.replace('-', '−') ?? '—';
  const averageOf = ({ average, answered }) => (average ? `${average} (${answered})` : '—');
  const datesIn = (text) =>
    text
      ?.replace(/^\d on /, '')
      .match(/\d+/g)
      ?.map(Number) ?? [];
  const dayNumbers = (dates) => dates.map((date) => Number(date.slice(8)));
  const shareOf = {
    target: ({ yesOn, answered }) => [yesOn.length, answered],
    medication: ({ taken, answered }) => [taken, answered],
    skill: ({ checked }, period) => [checked, expected[period].logged],
  };
  const PERIODS = ['previous', 'current'];

  test('the days, and one row for each item', () => {
    for (const period of PERIODS) {
      const { start, end, logged, missingDays, draftDays } = report[period];
      const counts = { missing: missingDays.length, drafts: draftDays.length };
      expect({ start, end, logged, ...counts }).toEqual(expected[period]);
    }
    expect(rowsIn(report)).toHaveLength(expected.items.length);
  });

  test.each(expected.items)('$kind $labels', (item) => {
    const { kind, labels } = item;
    const row = rowsIn(report).find(
      (one) => one.kind === kind && one.title.endsWith(labels.at(-1)),
    );
    const names = PERIODS.flatMap((period) =>
      (detailsOf(row, period)['Recorded as'] ?? row.title).split(' → '),
    );
    expect([...new Set(names)]).toEqual(labels);
    const averages = () => [
      ...PERIODS.map((period) => averageOf(item[period])),
      minus(item.averageDelta),
    ];

    if (shareOf[kind]) {
      const shares = PERIODS.map((period) => shareOf[kind](item[period], period));
      const points = 100 * (shares[1][0] / shares[1][1] - shares[0][0] / shares[0][1]);
      const rounded = Math.sign(points) * Math.round(Math.abs(points));
      const change = isNaN(points) ? null : `${rounded > 0 ? '+' : ''}${rounded}`;
      expect(shown(row).slice(0, 2)).toEqual(shares.map(([x, n]) => (n ? `${x} of ${n}` : '—')));
      expect(row.change.lead).toBe(minus(change));
    } else expect(shown(row)).toEqual(averages());

    if (kind === 'skill') {
      const { previous, current, change } = row.details[1];
      expect([previous, current, change]).toEqual(averages());
    }
    for (const period of PERIODS) {
      const [figures, details] = [item[period], detailsOf(row, period)];
      if (figures.highest) {
        expect(parseInt(details.Highest)).toBe(figures.highest);
        expect(datesIn(details.Highest)).toEqual(dayNumbers(figures.highestOn));
      }
      if (figures.total) {
        expect(datesIn(details['Acted on'])).toEqual(dayNumbers(figures.yesOn));
        const total = figures.total === 1 ? 'once' : `${figures.total} times`;
        expect(details['In all']).toBe(figures.atLeast ? `at least ${total}` : total);
      }
      if (kind === 'medication') {
        expect(datesIn(details['Partly taken'])).toHaveLength(figures.partial);
        expect(datesIn(details['Not taken'])).toHaveLength(figures.missed);
      }
    }
  });
});

test.each([
  [
    'target',
    [YES, YES, NO, NO, NO],
    [...times(6, YES), ...times(19, NO)],
    '2 of 5|6 of 25|−16 pts',
  ],
  ['medication', times(12, TAKEN), [TAKEN], '12 of 12|1 of 1|0'],
  ['medication', [TAKEN], [TAKEN, { medStatus: 'partial' }, {}], '1 of 1|1 of 2|−50 pts'],
  ['target', [{}], [YES], '—|1 of 1|—'],
  ['target', [YES, ...times(7, NO)], [NO], '1 of 8|0 of 1|−13 pts'],
  ['skill', [{}, {}], [YES, {}, null], '0 of 2|1 of 2|+50 pts'],
  [
    'urge',
    ratings(0),
    [...times(3, { value: 2 }), ...times(17, { value: 1 })],
    '0.0 (1)|1.2 (20)|+1.2',
  ],
  [
    'urge',
    [...times(3, { value: 2 }), ...times(17, { value: 1 })],
    ratings(0),
    '1.2 (20)|0.0 (1)|−1.2',
  ],
  ['urge', [{ value: 1 }, ...times(24, { value: 0 })], ratings(0), '0.0 (25)|0.0 (1)|0.0'],
  ['urge', ratings(3), [{}], '3.0 (1)|—|—'],
  ['amount', [{ amount: 0 }], [{ amount: 1.15 }], '0.0 (1)|1.2 (1)|+1.2'],
  ['amount', [{ amount: 0.1 }, { amount: 0.2 }], [{ amount: 9999 }], '0.2 (2)|9999.0 (1)|+9998.9'],
])('a change is exact until shown: %s, case %#', (kind, before, now, words) => {
  expect(shown(rowOf(kind, before, now)).join('|')).toBe(words);
});

test('missing and blank days are gaps, and 0 is an answer', () => {
  const row = rowOf('emotion', [], ratings(4, undefined, 0, null));
  expect(row.cells.map(({ state, text, level }) => [state, text, level])).toEqual([
    ['answered', '4', 4],
    ['noCard', '', null],
    ['answered', '0', 0],
    ['unanswered', '–', null],
  ]);
  expect(row.current.spoken).toBe('average 2.0 over 2 answered days');
  const { solid, soft } = markPaths(row.cells, row.axis.max, 40, 10);
  expect([solid, soft]).toEqual(['M5 0m-3.75 10v-8h7.5V10z', 'M25 0m-3.75 10v-0.8h7.5V10z']);
});

test('totals are exact, and a Yes with no count makes one "at least"', () => {
  const acted = rowOf('target', [YES], [{ acted: true, count: 7 }, NO, { acted: true, count: 2 }]);
  expect(detailsOf(acted, 'current')).toEqual({ 'Acted on': 'Mon 4, Wed 6', 'In all': '9 times' });
  expect(detailsOf(acted, 'previous')['In all']).toBe('at least once');

  const slept = rowOf('amount', [], [{ amount: 0.1 }, { amount: 0.2 }]);
  expect(detailsOf(slept, 'current')).toEqual({
    Highest: '0.2 on Wed 6',
    Lowest: '0.1 on Tue 5',
    'In all': '0.3',
  });
});

test.each([
  ['emotion', ratings(3, 4, 3), '0 1 2 3 4 5'],
  ['target', [NO], '0 1'],
  ['target', [{ acted: true, count: 7 }], '0 2 4 6 8'],
  ['amount', [{ amount: 0.25 }], '0 1'],
  ['amount', [{ amount: 26 }], '0 10 20 30'],
  ['amount', [{ amount: 9999 }], '0 2,000 4,000 6,000 8,000 10,000'],
])('a chart’s axis runs from 0 in whole steps: %s, case %#', (kind, answers, ticks) => {
  expect(rowOf(kind, [], answers).axis.ticks.join(' ')).toBe(ticks);
});
