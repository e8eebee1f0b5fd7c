import { makeItem } from '../../../../tests/support/diaries';
import { mayActivate } from '../../access/accessRules';
import { reordered, unarchived } from '../itemChanges';
import { labelProblem } from '../labelRules';

test('a label may repeat an archived one, or one of another kind', () => {
  const items = [
    makeItem({ label: 'Envy', archived: true }),
    makeItem({ kind: 'urge', label: 'Envy' }),
  ];
  expect(labelProblem(makeItem({ label: 'envy' }), items)).toBeNull();
  expect(labelProblem(makeItem({ kind: 'urge', label: 'ENVY' }), items)).toBe(
    'Another urge is already named “Envy”.',
  );
});

test.each(['', '\u200B', '\u2060 \u00AD', '\u3164', '\u2800', '\uFE0F', '\u202E', '\u0007'])(
  'a label with nothing visible is refused: %j',
  (label) => expect(labelProblem(makeItem({ label }), [])).toBe('Enter a name.'),
);

test.each([
  'Café  visit',
  'Café\u00A0visit',
  'Ca\u200Bfé visit\u200E',
  'CAFE\u200D\u0301 VISIT',
  '\u200B Café\tvisit',
])('a label that reads as a known one is refused: %j', (label) => {
  const known = [makeItem({ label: 'Café visit' })];
  expect(labelProblem(makeItem({ label }), known)).toMatch(/already named “Café visit”/);
});

test('labels in any script, and joined emoji, are accepted up to 40 characters', () => {
  const known = [makeItem({ label: '🙋‍♂️' })];
  for (const label of ['🙋‍♀️', 'می\u200Cترسم', '怒', '😀'.repeat(40)])
    expect(labelProblem(makeItem({ label }), known)).toBeNull();
  expect(labelProblem(makeItem({ label: 'x'.repeat(41) }), [])).toMatch(/over the limit of 40/);
});

test('a move steps over archived items and stops at the ends', () => {
  const items = ['A', 'B', 'C'].map((label, sortOrder) =>
    makeItem({ label, sortOrder, archived: label === 'B' }),
  );
  const order = (rows) => rows.map((row) => row.label + row.sortOrder).join(' ');
  expect(order(reordered(items[2], items, 'up'))).toBe('C0 B1 A2');
  expect(order(reordered(items[0], items, 'up'))).toBe('A0 B1 C2');
});

test('items that replace each other in a circle can still be unarchived', () => {
  const [a, b] = ['A', 'B'].map((label) => makeItem({ label, archived: true }));
  [a.replacesItemId, b.replacesItemId] = [b.id, a.id];
  expect(unarchived(a, [a, b])).toMatchObject([{ archived: false }, { replacesItemId: null }]);
});

test('the free limit counts active custom items of the limited kinds', () => {
  const free = { isPro: false, today: '2027-01-06' };
  const three = (kind) => [1, 2, 3].map(() => makeItem({ kind, isCustom: true }));
  const custom = (kind) => ({ kind, isCustom: true });
  expect(mayActivate(free, custom('urge'), three('urge'))).toBe(false);
  expect(mayActivate(free, custom('urge'), three('emotion'))).toBe(true);
  for (const kind of ['skill', 'amount', 'medication'])
    expect(mayActivate(free, custom(kind), three(kind))).toBe(true);
  expect(mayActivate(free, { kind: 'urge', isCustom: false }, three('urge'))).toBe(true);
});
