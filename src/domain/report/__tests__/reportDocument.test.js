import sample from '../../../../tests/fixtures/four-weeks.json';
import { seededDiary } from '../../../../tests/support/diaries';
import { daysEnding, diaryOf, htmlOf, reportOf } from '../../../../tests/support/reports';
import { reportDocument } from '../html/reportDocument';

const count = (text, part) => text.split(part).length - 1;

test.each([7, 20])(
  'in %i days each note stands once, or leaves no word when switched off',
  (days) => {
    const diary = seededDiary({ seed: 1, days });
    for (const card of diary.dayCards) card.note = `Private words of ${card.date}.`;
    const report = reportOf(diary, daysEnding(days));
    const html = htmlOf(report);
    expect(diary.dayCards.filter(({ note }) => count(html, note) !== 1)).toEqual([]);

    const without = htmlOf(report, { includeNotes: false });
    expect(without).not.toMatch(/Private|>Notes</);
    expect(without).toContain('Notes were left out');
  },
);

test('the file name holds the dates and nothing else', () => {
  const options = { name: 'J.R.', topic: '', includeNotes: true, includeChains: false };
  const { fileName } = reportDocument(reportOf(sample, daysEnding(14)), options);
  expect(fileName).toBe('report-2026-12-24-to-2027-01-06');
});

test('draft chains are known to the report, and never printed', () => {
  const report = reportOf(sample, daysEnding(28));
  const html = htmlOf(report, { includeChains: true });
  const printed = (chains) => chains.map((chain) => count(html, chain.title));
  expect(new Set(printed(report.chains))).toEqual(new Set([1]));
  expect(new Set(printed(report.draftChains))).toEqual(new Set([0]));
});

test('a topic leads the page, unless it would push the table off it', () => {
  const report = reportOf(sample, daysEnding(7));
  const leads = (lines) => {
    const html = htmlOf(report, { topic: 'Saturday night\n'.repeat(lines) });
    expect(count(html, 'Saturday night')).toBe(lines);
    return html.indexOf('Saturday night') < html.indexOf('<table');
  };
  expect([1, 6, 40].map(leads)).toEqual([true, true, false]);
});

test('among hundreds of items a crisis comes first, and no other line is lost', () => {
  const urge = (label, value) => [{ kind: 'urge', label }, [{ value }, null, { value }]];
  const others = Array.from({ length: 300 }, (_, index) => urge(`Urge ${index}`, index % 4));
  const html = htmlOf(reportOf(diaryOf(...others, urge('Suicide', 5)), daysEnding(1)));
  const opening = html.slice(0, html.indexOf('<table'));
  expect(opening.match(/Suicide<\/bdi> 5 on \w+ \d/g)).toHaveLength(2);
  expect(opening).not.toContain('Urge 1');
  expect([count(html, '3 on Mon 4'), count(html, '3 on Wed 6')]).toEqual([75, 75]);
});

test.each([3, 20])('markup stays text wherever it is typed, in %i days', (days) => {
  const markup = `<x a="'&`;
  const kinds = { emotion: 1, urge: 2, target: 2, skill: 9, amount: 1, medication: 1 };
  const diary = seededDiary({ seed: 2, days: 40, kinds, labelOf: () => markup });
  diary.entries[0].labelSnapshot = `${markup} renamed`;
  for (const card of diary.dayCards) card.note = markup;
  diary.chainLinks = [{ id: 'link', chainId: sample.chains[0].id, position: 0, text: markup }];
  const texts = [
    'title',
    'targetLabelSnapshot',
    'vulnerabilities',
    'promptingEvent',
    'consequences',
    'solutionSkills',
    'differentResponse',
  ];
  const typed = Object.fromEntries(texts.map((field) => [field, markup]));
  diary.chains = [
    { ...sample.chains[0], ...typed, status: 'complete', date: diary.dayCards[0].date },
  ];

  const html = htmlOf(reportOf(diary, daysEnding(days)), {
    name: markup,
    topic: markup,
    includeChains: true,
  });
  expect(html).not.toContain('<x');
  expect(html).toMatch(/Card changes:<\/b> &lt;x a=&quot;&#39;&amp;[^]*Different response/);
});

test('a name cannot break out of the footer', () => {
  const html = htmlOf(reportOf(sample, daysEnding(7)), { name: `a';}</style>\\\n🙂` });
  expect(html).toMatch(/@bottom-left { content: 'a\\27 [\\0-9a-z ]+'; }/);
  expect(count(html, '</style>')).toBe(1);
});

test('the legend never calls the mark for 0 or No "not answered"', () => {
  const legendOf = (days) => htmlOf(reportOf(sample, daysEnding(days)));
  expect(legendOf(7)).toContain('. A dash means not answered.');
  expect(legendOf(14)).toMatch(/0 or No.*In the day-by-day tables, a dash means not answered/);
});

test('below the earlier days, the headline says which days it is about', () => {
  const diary = diaryOf([{ kind: 'target' }, [{ acted: true }, null, null, { acted: false }]]);
  expect(htmlOf(reportOf(diary, daysEnding(3)))).toMatch(
    /Earlier in the last week.*Sun 3.*This period, Mon 4 – Wed 6.*No on the 1 answered day/,
  );
});
