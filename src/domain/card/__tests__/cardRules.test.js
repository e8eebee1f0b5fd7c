import { makeCard, makeEntry, makeItem } from '../../../../tests/support/diaries';
import { ratingAnswer, readCount, UNANSWERED, withActed, withCount } from '../answerRules';
import { wordAnswer } from '../answerWording';
import { cardLines, formOf, quietFillIds } from '../cardRules';
import { skillGroups } from '../skillGroups';

const acted = (isYes, count) => ({ ...UNANSWERED, acted: isYes, count });

test('Yes, No and the count always agree', () => {
  expect(withActed(acted(true, 3), false)).toEqual(acted(false, null));
  expect(withActed(acted(false, 0), true)).toEqual(acted(true, null));
  expect(withActed(acted(true, 3), true)).toEqual(acted(true, 3));
  expect(withCount(UNANSWERED, 2)).toEqual(acted(true, 2));
  expect(withCount(acted(true, 2), 0)).toEqual(acted(false, 0));
  expect(withCount(acted(true, 2), null)).toEqual(acted(true, null));
});

test.each(['100', '-1', '1.5', '1e1', 'two'])('the count "%s" is refused', (text) => {
  expect(readCount(text)).toEqual({ count: null, problem: expect.stringContaining('0 to 99') });
});

test('0 and No are worded as answers', () => {
  expect(wordAnswer('emotion', ratingAnswer(0))).toBe('0');
  expect(wordAnswer('emotion', UNANSWERED)).toBe('Unanswered');
  expect(wordAnswer('target', acted(false, 0))).toBe('No');
  expect(wordAnswer('skill', { ...UNANSWERED, acted: true, value: 0 })).toBe('Useful 0 of 7');
});

test('"Rest are 0" spares answers, and items added since a past card', () => {
  const [answered, blank, added] = ['Anger', 'Fear', 'Envy'].map((label) => makeItem({ label }));
  const date = '2027-01-05';
  const card = {
    ...makeCard(date),
    entries: [makeEntry(date, answered, { value: 3 }), makeEntry(date, blank)],
  };
  const fills = (today) =>
    quietFillIds(cardLines([answered, blank, added], card, [], today), formOf(card));
  expect(fills('2027-01-06')).toEqual([blank.id]);
  expect(fills(date)).toEqual([blank.id, added.id]);
});

test('recent skills come first, and each skill appears once', () => {
  const skill = (label, skillModule) => makeItem({ kind: 'skill', label, skillModule });
  const items = [
    skill('Observe', 'mindfulness'),
    skill('TIPP', 'distressTolerance'),
    skill('Walk', null),
  ];
  const groups = skillGroups(cardLines(items, null, [], '2027-01-06'), [
    'archived since',
    items[1].id,
  ]);
  expect(groups.map(({ title, lines }) => [title, lines.map((line) => line.label)])).toEqual([
    ['Recently used', ['TIPP']],
    ['Mindfulness', ['Observe']],
    ['Other skills', ['Walk']],
  ]);
});
