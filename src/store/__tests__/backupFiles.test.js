import crypto from 'node:crypto';
import release1 from '../../../tests/fixtures/four-weeks.json';
import {
  bytesOf,
  makeBackup,
  makeEntry,
  makeItem,
  rowsOf,
  seededDiary,
  seededRandom,
  TODAY,
} from '../../../tests/support/diaries';
import { device } from '../../../tests/support/fakeDevice';
import { launchStores } from '../../../tests/support/stores';

const kinds = { emotion: 1, urge: 1, target: 1, skill: 1, amount: 1, medication: 2 };
const sample = seededDiary({ seed: 11, days: 2, kinds });
sample.entries = sample.entries.filter((entry) => entry.kindSnapshot !== 'skill');
sample.entries.push(makeEntry(TODAY, sample.items[3], { acted: true, value: 5 }));
const [oldDose, newDose] = sample.items.slice(-2);
Object.assign(oldDose, { archived: true, archivedOn: '2027-01-03' });
newDose.replacesItemId = oldDose.id;
sample.chains = release1.chains.slice(0, 2).map((chain) => ({
  ...chain,
  targetItemId: sample.items[2].id,
  targetLabelSnapshot: 'Self-harm',
}));
sample.chainLinks = release1.chainLinks.filter((link) =>
  sample.chains.some(({ id }) => id === link.chainId),
);

const TABLES = Object.keys(rowsOf(sample));
const ODD_VALUES = [
  null,
  undefined,
  true,
  false,
  -1,
  0,
  1,
  6,
  8,
  100,
  1.5,
  1.005,
  10_000,
  '',
  ' x',
  '3',
  'draft',
  'urge',
  'amount',
  'partial',
  [],
  {},
  '2027-02-30',
  '2026-12-14',
  'a\0b',
  '\uD83D',
  'x'.repeat(4001),
  '00000000-0000-4000-8000-000000000000',
];

function damage(random) {
  const backup = JSON.parse(JSON.stringify(sample));
  const oneOf = (list) => list[random(list.length)];
  const rows = backup[oneOf(TABLES)];
  const row = oneOf(rows);
  const field = oneOf(Object.keys(row));
  switch (random(8)) {
    case 0: {
      const bytes = Buffer.from(JSON.stringify(backup));
      return bytes.subarray(0, random(bytes.length));
    }
    case 1:
      rows.push(random(2) ? row : { ...row, id: crypto.randomUUID() });
      break;
    case 2:
      rows.splice(rows.indexOf(row), 1);
      break;
    case 3:
      row[field] = oneOf(rows)[field];
      break;
    case 4:
      backup[oneOf(Object.keys(backup))] = oneOf(ODD_VALUES);
      break;
    default:
      row[field] = oneOf(ODD_VALUES);
  }
  return backup;
}

test('each of 800 differently damaged backups is refused with its cause, or restores exactly', async () => {
  const app = await launchStores();
  await app.restore(sample);
  const random = seededRandom(20270106);
  const changes = () => device.query('SELECT total_changes() AS count')[0].count;
  const tried = new Set();
  let refused = 0;

  while (tried.size < 800) {
    const file = damage(random);
    if (tried.size === tried.add(bytesOf(file).toString()).size) continue;
    const before = changes();
    await app.pick(file);
    if (app.backup.step.name === 'confirm') {
      // The database's own constraints are a second opinion on what was let through.
      await app.backup.confirmRestore();
      expect(app.told()).toMatch(/^Restored /);
      expect(JSON.stringify(rowsOf(await app.exported()))).toBe(JSON.stringify(rowsOf(file)));
    } else {
      refused += 1;
      expect(app.told()).toMatch(
        /^This (backup is damaged: |file is not a backup|backup was made by a newer)/,
      );
      expect(changes()).toBe(before);
    }
  }
  expect(refused).toBeGreaterThan(600);
  expect(refused).toBeLessThan(760);
  expect([...device.files.keys()].filter((uri) => uri.includes('picked'))).toEqual([]);
});

const text = JSON.stringify(sample);
const withFirst = (table, changes) => ({
  ...sample,
  [table]: [{ ...sample[table][0], ...changes }, ...sample[table].slice(1)],
});
const [a, b] = [makeItem({ label: 'A' }), makeItem({ label: 'B' })];
const urge = makeItem({ kind: 'urge' });

test.each([
  ['nothing', '', /not a backup.*it is empty/],
  ['a photo', Buffer.from('ffd8ffe000104a46', 'hex'), /not a backup.*another kind of file/],
  ['the report', '%PDF-1.7', /not a backup.*it is a PDF/],
  ['a zip', 'PK\x03\x04', /not a backup.*zip archive/],
  ['RTF', `{\\rtf1\\ansi ${text}}`, /saved as rich text.*again as plain text/],
  ['UTF-16', Buffer.from(`\uFEFF${text}`, 'utf16le'), /saved as UTF-16.*again as UTF-8/],
  ['UTF-16, big end first', Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(), /saved as UTF-16/],
  ['UTF-16, unmarked', Buffer.from(text, 'utf16le'), /saved as UTF-16/],
  ['foreign JSON, version 7', { schemaVersion: 7, items: [] }, /some other program’s data/],
  ['foreign JSON, version 1', { schemaVersion: 1, entries: [] }, /some other program’s data/],
  ['a JSON list', [sample], /some other program’s data/],
  ['foreign JSON, cut short', '{"name": "a', /not a backup/],
  ['ours, cut short', text.slice(0, 900), /damaged: it is cut short/],
  ['a newer format', { ...sample, schemaVersion: 3 }, /newer version/],
  ['no format', { ...sample, schemaVersion: '2' }, /damaged: it has no valid “schemaVersion”/],
  [
    'a long note',
    withFirst('dayCards', { note: 'x'.repeat(4001) }),
    /card 1 has a “note” over the limit of 4,000 characters/,
  ],
  [
    'a long name',
    { ...sample, settings: { ...sample.settings, reportName: 'x'.repeat(61) } },
    /“settings.reportName” over the limit of 60 characters/,
  ],
  ['format 2 without amounts', withFirst('entries', { amount: undefined }), /no valid “amount”/],
  [
    'a replacement for nothing',
    makeBackup({ items: [{ ...a, replacesItemId: b.id }] }),
    /item 1 replaces an item that is not in the file/,
  ],
  [
    'a replacement of another kind',
    makeBackup({ items: [urge, { ...a, replacesItemId: urge.id }] }),
    /item 2 replaces .* another kind/,
  ],
  [
    'items that replace each other',
    makeBackup({
      items: [
        { ...a, replacesItemId: b.id },
        { ...b, replacesItemId: a.id },
      ],
    }),
    /item 1 is in a circle/,
  ],
])('%s is refused with its true cause', async (_, file, cause) => {
  const app = await launchStores();
  await app.pick(file);
  expect(app.backup.step).toEqual({ name: 'idle' });
  expect(app.notice.notice).toMatchObject({ tone: 'problem', text: expect.stringMatching(cause) });
});

test('key order, spacing, a byte-order mark, extra keys and time offsets make no difference', async () => {
  const backwards = (_, value) =>
    value?.constructor === Object
      ? Object.fromEntries([['extra', 1], ...Object.entries(value).reverse()])
      : value;
  const resaved = JSON.stringify(release1, backwards, '\t')
    .replaceAll('\n', '\r\n')
    .replaceAll('T21:30:00.000Z', 'T22:30:00+01:00');
  const app = await launchStores();
  await app.restore(`\uFEFF${resaved}`);
  expect(rowsOf(await app.exported())).toEqual(rowsOf(release1));
});

test('a diary of long notes goes to SQLite in statements of a bounded size', async () => {
  const long = seededDiary({ seed: 5, days: 340, kinds: { emotion: 1 }, noteLength: 4000 });
  const app = await launchStores();
  const query = jest.spyOn(device, 'query');
  await app.restore(long);
  const sizes = query.mock.calls.map(([, params]) => params?.[0]?.length ?? 0);
  query.mockRestore();
  expect(Math.max(...sizes)).toBeLessThan(1_100_000);
  expect(rowsOf(await app.exported())).toEqual(rowsOf(long));
});

test('amounts with two decimals come back from the database as the same numbers', async () => {
  const random = seededRandom(2);
  const diary = seededDiary({ seed: 5, days: 100, kinds: { amount: 20 } });
  const edges = [0, 0.01, 0.07, 0.29, 1.15, 9998.99, 9999];
  diary.entries.forEach((entry, index) => (entry.amount = edges[index] ?? random(999_901) / 100));
  const app = await launchStores();
  await app.restore(diary);
  expect(rowsOf(await app.exported())).toEqual(rowsOf(diary));
});
