import crypto from 'node:crypto';
import sample from '../../../tests/fixtures/four-weeks.json';
import { rowsOf, seededRandom } from '../../../tests/support/diaries';
import { device } from '../../../tests/support/fakeDevice';
import { launchStores } from '../../../tests/support/stores';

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
  '',
  ' x',
  '3',
  'draft',
  'urge',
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

test('each of 1,200 damaged backups is refused with its cause, or restores exactly', async () => {
  const app = await launchStores();
  await app.restore(sample);
  const random = seededRandom(20270106);
  const changes = () => device.query('SELECT total_changes() AS count')[0].count;
  let refused = 0;

  for (let round = 0; round < 1200; round++) {
    const file = damage(random);
    const before = changes();
    await app.pick(file);
    if (app.backup.step.name === 'confirm') {
      // The database's own constraints are a second opinion on what was let through.
      await app.backup.confirmRestore();
      expect(app.backup.failure).toBeNull();
      expect(JSON.stringify(rowsOf(await app.exported()))).toBe(JSON.stringify(rowsOf(file)));
    } else {
      refused += 1;
      expect(app.backup.failure).toMatch(
        /^This (backup is damaged: |file is not a backup|backup was made by a newer)/,
      );
      expect(changes()).toBe(before);
    }
  }
  expect(refused).toBeGreaterThan(800);
  expect(refused).toBeLessThan(1200);
  expect([...device.files.keys()].filter((uri) => uri.includes('picked'))).toEqual([]);
});

test('node:crypto alone opens an encrypted backup, as the docs describe it', async () => {
  const app = await launchStores();
  await app.restore(sample);
  await app.backup.exportBackup('cafe\u0301 au lait');

  const { kdf, cipher } = JSON.parse(device.shared[0].text);
  const bytes = (base64) => Buffer.from(base64, 'base64');
  const key = crypto.scryptSync('café au lait'.normalize('NFKC'), bytes(kdf.salt), 32, {
    ...kdf,
    maxmem: 2 ** 28,
  });
  const sealed = bytes(cipher.ciphertext);
  const decipher = crypto
    .createDecipheriv('aes-256-gcm', key, bytes(cipher.nonce))
    .setAuthTag(sealed.subarray(-16));
  const backup = JSON.parse(
    Buffer.concat([decipher.update(sealed.subarray(0, -16)), decipher.final()]),
  );

  expect(rowsOf(backup)).toEqual(rowsOf(sample));
  expect(Object.keys(backup).sort()).toEqual(Object.keys(sample).sort());
  expect(backup.settings).toMatchObject({ analyticsOptOut: false });
});

test('an envelope that is altered, or asks for too much memory, is refused', async () => {
  const app = await launchStores();
  const sealed = require('../../../tests/fixtures/release-1/encrypted.json');
  await app.pick({ ...sealed, kdf: { ...sealed.kdf, N: 2 ** 24 } });
  expect(app.backup.failure).toBe(
    'This backup is damaged: kdf, N is missing or not a valid value.',
  );

  await app.pick({
    ...sealed,
    cipher: { ...sealed.cipher, ciphertext: `AAAA${sealed.cipher.ciphertext.slice(4)}` },
  });
  await app.backup.submitPassphrase('release one café');
  expect(app.backup.step.problem).toBe('The passphrase is wrong, or the file was altered.');
});

test('times written with an offset restore as the same instants', async () => {
  const app = await launchStores();
  await app.restore(JSON.stringify(sample).replaceAll('T21:30:00.000Z', 'T22:30:00+01:00'));
  expect(rowsOf(await app.exported())).toEqual(rowsOf(sample));
});
