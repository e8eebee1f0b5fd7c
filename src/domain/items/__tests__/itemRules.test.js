import { makeItem } from '../../../../tests/support/diaries';
import { mayActivate } from '../../access/accessRules';
import { labelProblem, reordered } from '../itemRules';

test('a label may repeat an archived one, or one of another kind', () => {
  const items = [
    makeItem({ label: 'Envy', archived: true }),
    makeItem({ kind: 'urge', label: 'Envy' }),
  ];
  expect(labelProblem(makeItem({ label: 'envy' }), items)).toBeNull();
  expect(labelProblem(makeItem({ kind: 'urge', label: 'ENVY' }), items)).toMatch(/already has/);
});

test('a move steps over archived items and stops at the ends', () => {
  const items = ['A', 'B', 'C'].map((label, sortOrder) =>
    makeItem({ label, sortOrder, archived: label === 'B' }),
  );
  const order = (rows) => rows.map((row) => row.label + row.sortOrder).join(' ');
  expect(order(reordered(items[2], items, 'up'))).toBe('C0 B1 A2');
  expect(order(reordered(items[0], items, 'up'))).toBe('A0 B1 C2');
});

test('the free limit counts active custom items of the limited kinds', () => {
  const free = { isPro: false, today: '2027-01-06' };
  const three = (kind) => [1, 2, 3].map(() => makeItem({ kind, isCustom: true }));
  const custom = (kind) => ({ kind, isCustom: true });
  expect(mayActivate(free, custom('urge'), three('urge'))).toBe(false);
  expect(mayActivate(free, custom('urge'), three('emotion'))).toBe(true);
  expect(mayActivate(free, custom('medication'), three('medication'))).toBe(true);
  expect(mayActivate(free, { kind: 'urge', isCustom: false }, three('urge'))).toBe(true);
});
