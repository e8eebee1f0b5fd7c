import { dayAt } from '../../../../tests/support/diaries';
import { daysEnding, diaryOf, reportOf, rowsIn } from '../../../../tests/support/reports';

const ONE = { value: 1 };
const TAKEN = { medStatus: 'taken' };
const named = (...labels) => labels.map((labelSnapshot) => ({ value: 1, labelSnapshot }));
const titlesIn = (table) => rowsIn(table).map((row) => row.title);
const changesIn = (report) => report.cardChanges.map((change) => change.text);

test('a renamed item is one row, under the names recorded on the days shown', () => {
  const labels = [...Array(10).fill('Anger'), ...Array(11).fill('Irritation')];
  const diary = diaryOf([{ label: 'Rage' }, named(...labels)]);
  const report = reportOf(diary, daysEnding(21));
  expect(titlesIn(report)).toEqual(['Anger → Irritation']);
  expect(report.weeks.flatMap(titlesIn)).toEqual(['Anger', 'Anger → Irritation', 'Irritation']);
  expect(changesIn(report)).toEqual(['Anger is Irritation from Dec 27.']);

  // The figure that it is compared with was recorded under the old name.
  expect(changesIn(reportOf(diary, daysEnding(11)))).toEqual(['Anger is Irritation from Dec 27.']);
  expect(changesIn(reportOf(diary, daysEnding(10)))).toEqual([]);
});

test('a day filled in late keeps its own name, and its date', () => {
  const diary = diaryOf([{ label: 'Irritation' }, named('Anger', 'Irritation', 'Anger')]);
  const report = reportOf(diary, daysEnding(3));
  expect(titlesIn(report)).toEqual(['Anger → Irritation']);
  expect(changesIn(report)).toEqual(['Anger is Irritation from Tue 5, Anger from Wed 6.']);
});

test('fifty renames are one short row, with every name dated below', () => {
  const labels = Array.from({ length: 51 }, (_, index) => `Name ${index}`);
  const report = reportOf(diaryOf([{ label: 'Name 50' }, named(...labels)]), daysEnding(60));
  expect(titlesIn(report)).toEqual(['Name 0 → Name 50']);
  expect(changesIn(report)[0].match(/Name \d+ from \w+ \d+/g)).toHaveLength(50);
});

test('two items with one name are told apart', () => {
  const titles = (...items) => titlesIn(reportOf(diaryOf(...items), daysEnding(2)));
  const archived = [{ label: 'Joy', archived: true, archivedOn: dayAt(0) }, [ONE, null]];
  const joy = [{ label: 'Joy' }, [ONE]];
  expect(titles(archived, joy)).toEqual(['Joy (archived Jan 6)', 'Joy']);
  expect(titles(archived, archived)).toEqual(['Joy (archived Jan 6)', 'Joy (archived Jan 6 #2)']);
  expect(titles([{ label: 'Calm' }, named('Joy')], joy)).toEqual(['Joy (now Calm)', 'Joy']);
  expect(titles([{ label: 'Joy', kind: 'urge' }, [ONE]], joy)).toEqual(['Joy', 'Joy']);
});

test('right-to-left names cannot turn the arrow round', () => {
  const report = reportOf(diaryOf([{ label: 'עצב' }, named('כעס', 'עצב')]), daysEnding(2));
  expect(titlesIn(report)).toEqual(['\u2068כעס\u2069 → \u2068עצב\u2069']);
});

describe('a change of dose', () => {
  const reportWith = (old, added, days = 4) =>
    reportOf(
      diaryOf(
        [
          { id: 'old', kind: 'medication', label: '50 mg', archived: true, ...old },
          [TAKEN, TAKEN, null, null],
        ],
        [{ kind: 'medication', label: '100 mg', ...added }, [TAKEN, {}]],
      ),
      daysEnding(days),
    );
  const archivedOn = dayAt(-1);

  test('is two rows and one dated sentence', () => {
    const report = reportWith({ archivedOn }, { replacesItemId: 'old' });
    expect(rowsIn(report).map((row) => row.cells.map((cell) => cell.text))).toEqual([
      ['Yes', 'Yes', '', ''],
      ['', '', 'Yes', '–'],
    ]);
    expect(changesIn(report)).toEqual(['100 mg replaced 50 mg on Tue 5.']);
  });

  test('made in two steps is told as two', () => {
    expect(changesIn(reportWith({ archivedOn }, {}))).toEqual([
      '50 mg was archived on Tue 5.',
      '100 mg is on the card from Tue 5.',
    ]);
  });

  test('with no date on record is dated by the cards', () => {
    expect(changesIn(reportWith({}, {}))).toEqual([
      '50 mg is on the card until Mon 4.',
      '100 mg is on the card from Tue 5.',
    ]);
  });

  test('leaves the old dose one line, once it is only in the period before', () => {
    const report = reportWith({ archivedOn }, { replacesItemId: 'old' }, 2);
    expect(titlesIn(report)).toEqual(['100 mg']);
    expect(report.previousOnly).toEqual([
      { itemId: 'old', text: '50 mg taken on 2 of 2 answered days' },
    ]);
  });
});
