import * as fc from 'fast-check';
import expected from '../../../../tests/fixtures/four-weeks.14-day-figures.json';
import sample from '../../../../tests/fixtures/four-weeks.json';
import {
  angerDiary,
  dayAt,
  lastDays,
  makeBackup,
  makeCard,
  makeEntry,
  makeItem,
  TODAY,
} from '../../../../tests/support/diaries';
import { reportOf } from '../../../../tests/support/reports';
import { localTime } from '../../../services/device/localTime';
import { toOneDecimal } from '../fractions';
import { reportDocument } from '../html/reportDocument';

const OPTIONS = { name: '', topic: '', includeNotes: true, includeChains: false };
const lastDaysRange = (count) => ({ start: dayAt(1 - count), end: TODAY });
const rowsIn = (report) => report.sections.flatMap((section) => section.rows);

test('the four-week sample gives the figures that were worked out separately', () => {
  const report = reportOf(sample, lastDaysRange(14));
  const coverage = ({ start, end, logged, missingDays, draftDays }) => ({
    start,
    end,
    logged,
    missing: missingDays.length,
    drafts: draftDays.length,
  });
  const byKind = (rows) => [...rows].sort((a, b) => a.kind.localeCompare(b.kind));

  expect(coverage(report.current)).toEqual(expected.current);
  expect(coverage(report.previous)).toEqual(expected.previous);
  expect(byKind(rowsIn(report).map(({ labels, figures }) => ({ labels, ...figures })))).toEqual(
    byKind(expected.items),
  );
});

test.each([
  [23, 20, '+1.2'],
  [-23, 20, '-1.2'],
  [-1, 25, '0.0'],
  [1, 20, '+0.1'],
  [0, 0, null],
])('%i/%i is shown as %s', (top, bottom, shown) => {
  expect(toOneDecimal({ top, bottom }, 'signed')).toBe(shown);
});

test('missing and blank days are gaps, not zeros', () => {
  const report = reportOf(angerDiary({ '-3': 4, '-1': 0, 0: null }), lastDaysRange(4));
  expect(report.trends[0].values).toEqual([4, null, 0, null]);
  expect(rowsIn(report)[0]).toMatchObject({ current: { lead: '2.0' }, delta: { lead: '—' } });
});

test('interleaved labels each show their own dates and their own row', () => {
  const item = makeItem({ label: 'Irritation' });
  const labels = ['Anger', 'Irritation', 'Anger', 'Anger'];
  const dates = lastDays(4).map((offset) => dayAt(offset));
  const entries = dates.map((date, index) =>
    makeEntry(date, item, { value: 1, labelSnapshot: labels[index] }),
  );
  const report = reportOf(
    makeBackup({ items: [item], dayCards: dates.map((date) => makeCard(date)), entries }),
    lastDaysRange(4),
  );

  expect(rowsIn(report)[0].labelHistory).toBe('Anger (Jan 3, Jan 5 – Jan 6); Irritation (Jan 4)');
  expect(
    report.weeks[0].rows.map(({ label, cells }) => [
      label,
      ...cells.map((cell) => cell.value ?? cell),
    ]),
  ).toEqual([
    ['Anger', 1, 'notOnCard', 1, 1],
    ['Irritation', 'notOnCard', 1, 'notOnCard', 'notOnCard'],
  ]);
});

test('notes that are switched off leave no word, and the page says so', () => {
  const report = reportOf(sample, lastDaysRange(14));
  expect(reportDocument(report, OPTIONS).html).toContain('Left the room before it got worse.');
  const { html, fileName } = reportDocument(report, { ...OPTIONS, includeNotes: false });
  expect(html).not.toMatch(/Argued|Quiet day/);
  expect(html).toContain('Notes were left out');
  expect(fileName).toBe('report-2026-12-24-to-2027-01-06');
});

test('for any range in any zone, each date is in the tables once and the days add up', () => {
  const RealFormat = Intl.DateTimeFormat;
  const moments = fc.date({
    min: new Date('2010-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  });
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const logged = fc.uniqueArray(fc.integer({ min: -100, max: 1 }), { maxLength: 60 });

  fc.assert(
    fc.property(
      moments,
      zones,
      fc.integer({ min: 1, max: 90 }),
      logged,
      (now, timeZone, length, offsets) => {
        jest.useFakeTimers({ now });
        Intl.DateTimeFormat = function DateTimeFormat(locale, options) {
          return new RealFormat(locale, { timeZone, ...options });
        };
        const { today } = localTime();
        Intl.DateTimeFormat = RealFormat;
        jest.useRealTimers();
        expect(today).toBe(now.toLocaleDateString('sv', { timeZone }));

        const dates = lastDays(length).map((offset) => dayAt(offset, today));
        const dayCards = offsets.map((offset) => makeCard(dayAt(offset, today)));
        const { weeks, current, previous } = reportOf(
          makeBackup({ dayCards }),
          { start: dates[0], end: today },
          today,
        );

        expect(weeks.flatMap((week) => week.days.map((day) => day.date))).toEqual(dates);
        expect(weeks.slice(0, -1).every((week) => week.days.length === 7)).toBe(true);
        expect(current.logged).toBe(
          offsets.filter((offset) => offset <= 0 && offset > -length).length,
        );
        expect(current.logged + current.missingDays.length).toBe(length);
        expect([previous.length, previous.end]).toEqual([length, dayAt(-length, today)]);
      },
    ),
    { seed: 20270106, numRuns: 300 },
  );
});
