import * as fc from 'fast-check';
import {
  dayAt,
  everyDay,
  lastDays,
  makeBackup,
  makeCard,
  TODAY,
} from '../../../../tests/support/diaries';
import { daysEnding, htmlOf, reportOf } from '../../../../tests/support/reports';
import { localTime } from '../../../services/device/localTime';
import { daysToRead } from '../buildReport';

test('days before the first card are named as that, in both periods', () => {
  const diary = everyDay(36);
  diary.dayCards = diary.dayCards.filter(({ date }) => date !== dayAt(-33));
  diary.entries = diary.entries.filter(({ date }) => date !== dayAt(-33));
  const report = reportOf(diary, daysEnding(30));
  expect(report.previous.text).toBe('5 logged, 25 missing (24 before the first card)');
  expect(report.coverageChange).toBe('logged +25, missing −25, drafts 0');
  expect(htmlOf(report)).toContain('25 missing (24 before the first card)');

  const { current } = reportOf(everyDay(2), daysEnding(7));
  expect(current.text).toBe('2 logged, 5 missing (5 before the first card)');
});

test.each([
  ['a single day', 1, false, -7],
  ['a single custom day', 1, true, -1],
  ['a week', 7, false, -13],
])('%s reads back as far as it shows', (_, length, isCustom, start) => {
  const request = { range: daysEnding(length), today: TODAY, isCustom };
  expect(daysToRead(request)).toEqual({ start: dayAt(start), end: TODAY });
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
        const { days, weeks, current, previous } = reportOf(
          makeBackup({ dayCards }),
          { start: dates[0], end: today },
          today,
        );

        const tabled = length > 7 ? weeks.flatMap((week) => week.days) : days;
        expect(tabled.map((day) => day.date)).toEqual(dates);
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
