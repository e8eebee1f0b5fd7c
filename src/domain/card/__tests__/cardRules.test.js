import { makeCard, makeEntry, makeItem } from '../../../../tests/support/diaries';
import { ratingAnswer, UNANSWERED } from '../answerRules';
import { formOf, withAnswer, withFillUndone, withRestFilled } from '../cardForm';
import { cardLines, savedCard } from '../cardRules';
import { cardTitle, lineHint, wordLeftBlank, wordOtherDay } from '../cardWording';
import { lastSevenDays } from '../weekRules';

const [SATURDAY, SUNDAY, MONDAY, TUESDAY, TODAY] = [2, 3, 4, 5, 6].map((day) => `2027-01-0${day}`);
const linesOf = (date, items, stored = null) =>
  cardLines({ date, today: TODAY, items, stored, touchedIds: [] });
const shown = (lines) => lines.map((line) => [line.label, lineHint(line)]);
const save = (date, items, form = formOf(null)) =>
  savedCard({ date, status: 'draft', form, stored: null, items, now: '', newId: () => 'id' });

describe('after a dose change on Sunday and another on Tuesday', () => {
  const dose = (label, fields) => makeItem({ kind: 'medication', label, ...fields });
  const first = dose('50 mg', { archived: true, archivedOn: SUNDAY });
  const second = dose('75 mg', { archived: true, archivedOn: TUESDAY, replacesItemId: first.id });
  const third = dose('100 mg', { replacesItemId: second.id });
  const items = [first, second, third];

  test.each([
    [
      SATURDAY,
      '50 mg',
      [
        ['50 mg', null],
        ['75 mg', 'from Jan 3'],
        ['100 mg', 'from Jan 5'],
      ],
    ],
    [
      SUNDAY,
      '75 mg',
      [
        ['75 mg', null],
        ['100 mg', 'from Jan 5'],
      ],
    ],
    [TUESDAY, '100 mg', [['100 mg', null]]],
  ])('the missed %s asks and stores %s, and offers the later doses', (date, asked, lines) => {
    expect(shown(linesOf(date, items))).toEqual(lines);
    expect(save(date, items).entries.map((entry) => entry.labelSnapshot)).toEqual([asked]);
  });

  test('a later dose is stored on the missed day once it is answered', () => {
    const form = withAnswer(formOf(null), third.id, { ...UNANSWERED, medStatus: 'taken' });
    const card = save(MONDAY, items, form);
    expect(card.entries.map((entry) => entry.medStatus)).toEqual([null, 'taken']);
  });
});

test('a dose replaced twice in a day leaves no trace of the slip on a missed day', () => {
  const dose = (label, fields) => makeItem({ kind: 'medication', label, ...fields });
  const gone = { archived: true, archivedOn: TODAY };
  const first = dose('50 mg', gone);
  const slip = dose('10 mg', { ...gone, replacesItemId: first.id });
  const items = [first, slip, dose('100 mg', { replacesItemId: slip.id })];
  expect(shown(linesOf(MONDAY, items))).toEqual([
    ['50 mg', null],
    ['100 mg', 'from Jan 6'],
  ]);
  expect(shown(linesOf(TODAY, items))).toEqual([['100 mg', null]]);

  const savedThisMorning = { ...makeCard(TODAY), entries: [makeEntry(TODAY, first)] };
  expect(shown(linesOf(TODAY, items, savedThisMorning))).toEqual([
    ['50 mg', 'archived'],
    ['100 mg', null],
  ]);
});

test('"Rest are 0" spares answers and items added since, and Undo spares a 0 given by hand', () => {
  const items = ['Anger', 'Fear', 'Shame', 'Envy'].map((label) => makeItem({ label }));
  const [, fear, shame] = items;
  const entries = [{ value: 3 }, {}, {}].map((answer, at) => makeEntry(MONDAY, items[at], answer));
  const card = { ...makeCard(MONDAY), entries };
  const lines = linesOf(MONDAY, items, card);
  const values = (form) => items.map((item) => form.answers[item.id]?.value ?? null);

  const filled = withRestFilled(formOf(card), lines, ratingAnswer(0));
  expect(values(filled)).toEqual([3, 0, 0, null]);
  // As it comes back from unsaved work after a restart.
  const reread = JSON.parse(JSON.stringify(withAnswer(filled, shame.id, ratingAnswer(0))));
  expect(values(withFillUndone(reread, lines))).toEqual([3, null, 0, null]);
  expect(reread.filledIds).toEqual([fear.id]);
});

test('what was left blank is named, a whole section at once, and a shared name with its kind', () => {
  const entry = (kind, label, answer) => makeEntry(TODAY, makeItem({ kind, label }), answer);
  const answered = [
    entry('urge', 'Suicide', { value: 0 }),
    entry('target', 'Self-harm', { acted: false }),
  ];
  const blank = [
    entry('emotion', 'Anger'),
    entry('emotion', 'Joy'),
    entry('urge', 'Self-harm'),
    entry('amount', 'Sleep'),
  ];
  expect(wordLeftBlank(answered)).toBeNull();
  expect(wordLeftBlank([...answered, ...blank])).toBe(
    'Left blank: all emotions, Self-harm (urge), Sleep',
  );
});

test('a card that is not today’s says so', () => {
  expect([TODAY, TUESDAY, '2025-03-01'].map((date) => cardTitle(date, TODAY))).toEqual([
    'Today, Jan 6',
    'Tue, Jan 5',
    'Mar 1, 2025',
  ]);
  expect([TUESDAY, SATURDAY].map((date) => wordOtherDay(date, TODAY))).toEqual([
    'Yesterday’s card',
    'Card from 4 days ago',
  ]);
});

test('the week strip calls no day missing before the first card', () => {
  const recent = { firstDay: SUNDAY, statuses: { [SUNDAY]: 'complete', [TUESDAY]: 'draft' } };
  const statuses = lastSevenDays(TODAY, recent).map((day) => day.status);
  expect(statuses).toEqual([null, null, null, 'complete', 'missing', 'draft', 'missing']);
});
