import personal from '../../../../tests/fixtures/personal-card.json';
import { makeBackup, makeItem } from '../../../../tests/support/diaries';
import { freeWeek } from '../../../../tests/support/freeWeeks';
import { daysEnding, diaryOf, htmlOf, reportOf } from '../../../../tests/support/reports';

const THURSDAY = '2027-01-07';
const words = (lines) => lines.map(({ title, text }) => `${title} ${text}`);
const allWords = (lists) => (lists ? words([...lists.behaviors, ...lists.urges]) : []);

test('Saturday opens a free user’s Thursday', () => {
  const report = reportOf(personal, daysEnding(4, THURSDAY), THURSDAY);
  expect(report.earlier.dates).toBe('Thu 31 – Sun 3');
  expect(allWords(report.earlier)).toEqual([
    'Self-harm Sat 2',
    'Drinking Sat 2 ×7',
    'Binge eating Sat 2',
    'Suicide 5 on Sat 2',
    'Self-harm 5 on Sat 2',
    'Drinking 3 on Thu 31, Sat 2',
    'Binge eating 3 on Thu 31',
    'Skipping class 3 on Thu 31',
  ]);
  expect(words(report.headline.urges)).toEqual([
    'Suicide 1 on Mon 4',
    'Self-harm 0 on all 3 answered days',
    'Drinking 1 on Mon 4',
    'Quit therapy not answered',
    'Binge eating 1 on Wed 6',
    'Skipping class 3 on Mon 4',
  ]);
  expect(htmlOf(report)).toMatch(/Earlier in the last week[^]*5 on Sat 2[^]*1 on Mon 4[^]*<table/);
});

test('the earlier days are left out of a custom, past or longer report, and when quiet', () => {
  const earlier = (...request) => reportOf(personal, ...request).earlier;
  expect(earlier(daysEnding(7, THURSDAY), THURSDAY).dates).toBe('Thu 31');
  expect(earlier(daysEnding(8, THURSDAY), THURSDAY)).toBeNull();
  expect(earlier(daysEnding(4, THURSDAY), THURSDAY, { isCustom: true })).toBeNull();
  expect(earlier(daysEnding(3, '2027-01-06'), THURSDAY)).toBeNull();

  const eightDaysAgo = [{ value: 5 }, ...Array(8).fill({ value: 0 })];
  expect(reportOf(diaryOf([{ kind: 'urge' }, eightDaysAgo]), daysEnding(3)).earlier).toBeNull();
});

test('what was left blank never reads as all clear', () => {
  const diary = diaryOf(
    [{ kind: 'urge', label: 'Suicide' }, [{}, {}]],
    [{ kind: 'urge', label: 'Quit therapy' }, [{ value: 0 }, {}]],
    [{ kind: 'target', label: 'Self-harm' }, [{}, {}]],
    [{ kind: 'target', label: 'Substance use' }, [{ acted: false }, { acted: false }]],
  );
  expect(allWords(reportOf(diary, daysEnding(3)).headline)).toEqual([
    'Self-harm not answered',
    'Substance use No on both answered days',
    'Suicide not answered',
    'Quit therapy 0 on the 1 answered day',
  ]);
});

test('with no card, the headline lists what the card would have asked', () => {
  const urge = (label, more) =>
    makeItem({ kind: 'urge', label, createdAt: '2026-01-01T00:00:00Z', ...more });
  const items = [
    urge('Suicide'),
    urge('Gone', { archived: true }),
    urge('Later', { createdAt: '2027-01-05T00:00:00Z' }),
  ];
  const report = reportOf(makeBackup({ items }), daysEnding(7, '2026-12-20'));
  expect(allWords(report.headline)).toEqual(['Suicide not answered']);
  expect(htmlOf(report)).toContain('No card was filled in');
});

test('a long report names up to seven dates, then counts them', () => {
  const { behaviors } = reportOf(personal, daysEnding(90, THURSDAY), THURSDAY).headline;
  expect(words(behaviors)).toEqual([
    'Self-harm Jan 2',
    'Drinking 8 days, last Jan 4',
    'Binge eating 8 days, last Jan 2',
    'Skipping class Nov 9, 23, 24, Dec 5, 10, 18, 22',
  ]);
});

test('for any diary and weekday, the free report opens with all that happened in 7 days', () => {
  for (let seed = 1; seed <= 140; seed++) {
    const { diary, range, today, mustShow } = freeWeek(seed);
    const { earlier, headline } = reportOf(diary, range, today);
    const happened = [...headline.behaviors, ...headline.urges].filter((line) => line.hasHappened);
    expect([...allWords(earlier), ...words(happened)].sort()).toEqual(mustShow.sort());
  }
});
