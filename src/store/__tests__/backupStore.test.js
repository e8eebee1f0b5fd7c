import crypto from 'node:crypto';
import sample from '../../../tests/fixtures/four-weeks.json';
import sealed from '../../../tests/fixtures/release-1/encrypted.json';
import { angerDiary, makeBackup, rowsOf, TODAY } from '../../../tests/support/diaries';
import { device } from '../../../tests/support/fakeDevice';
import { freezeDate, launchStores } from '../../../tests/support/stores';
import { passphraseProblem } from '../../domain/backup/backupRules';

const PASSPHRASE = 'release one café';
const MEGABYTE = 1024 * 1024;

beforeEach(() => freezeDate(`${TODAY}T12:00:00`));

function leaveUntilLocked(app) {
  app.lock.noteAppState('background');
  jest.advanceTimersByTime(61_000);
  app.lock.noteAppState('active');
}

describe('export', () => {
  test('node:crypto alone opens an encrypted backup, as the docs describe it', async () => {
    const app = await launchStores(sample, { pro: true, locked: true });
    await app.backup.exportBackup('cafe\u0301 au lait');
    expect(app.told()).toMatch(/^Backup made with a passphrase: 22 cards/);

    const { schemaVersion, kdf, cipher } = JSON.parse(device.shared[0].text);
    const bytes = (base64) => Buffer.from(base64, 'base64');
    const options = { ...kdf, maxmem: 2 ** 28 };
    const key = crypto.scryptSync('café au lait'.normalize('NFKC'), bytes(kdf.salt), 32, options);
    const tagged = bytes(cipher.ciphertext);
    const aes = crypto.createDecipheriv('aes-256-gcm', key, bytes(cipher.nonce));
    aes.setAuthTag(tagged.subarray(-16));
    const backup = JSON.parse(Buffer.concat([aes.update(tagged.subarray(0, -16)), aes.final()]));

    expect([schemaVersion, backup.schemaVersion]).toEqual([2, 2]);
    expect(rowsOf(backup)).toEqual(rowsOf(sample));
    expect(Object.keys(backup).sort()).toEqual(Object.keys(sample).sort());
    expect(backup.settings).toEqual({ ...makeBackup().settings, reportPreset: 'week' });
  });

  test('on a phone the base64 is left to expo-crypto, and the size is known beforehand', async () => {
    const { base64 } = require('@scure/base');
    const { sealBackup, unsealBackup } = require('../../services/crypto/backupCipher');
    const plain = new Uint8Array(crypto.randomBytes(5000));
    const checkSize = jest.fn();
    const envelope = await sealBackup(plain, PASSPHRASE, checkSize, () => {});
    expect(checkSize.mock.calls).toEqual([[JSON.stringify(envelope).length]]);
    expect(base64.decode(envelope.cipher.nonce)).toHaveLength(12);
    expect(await unsealBackup(envelope, PASSPHRASE, () => {})).toEqual(plain);
    expect(device.callsTo('sealed.combined')).toEqual([['base64']]);
    expect(device.callsTo('sealed.fromParts')).toEqual([['string', 'string']]);
  });

  test.each([
    ['        ', /more than spaces/],
    ['correct horse ', /space at the end/],
    [' correct horse', /space at the start/],
    ['correct horse\u00A0', /space at the end/],
    ['', /at least 8/],
    ['🙂🙂🙂🙂', /at least 8/],
    ['x'.repeat(1001), /limit of 1,000/],
  ])('passphrase %# is refused', (passphrase, why) => {
    expect(passphraseProblem(passphrase)).toMatch(why);
  });

  test('a diary that fits only without a passphrase is refused before any key is derived', async () => {
    const app = await launchStores(sample);
    const encode = jest.spyOn(TextEncoder.prototype, 'encode');
    const tasks = new Set();
    require('../backupStore').useBackupStore.subscribe(({ step }) => tasks.add(step.task));

    encode.mockReturnValueOnce(new Uint8Array(75 * MEGABYTE));
    await app.backup.exportBackup(PASSPHRASE);
    expect(app.told()).toMatch(/100 MB limit.*without a passphrase is smaller, and fits/);
    encode.mockReturnValueOnce(new Uint8Array(100 * MEGABYTE + 1));
    await app.backup.exportBackup(PASSPHRASE);
    expect(app.told()).toBe('No backup was made: the diary is over the 100 MB limit for backups.');
    encode.mockRestore();
    expect(tasks).not.toContain('Encrypting');
    expect(device.shared).toEqual([]);
  });

  test('two presses make one file, and each result takes the place of the last', async () => {
    const app = await launchStores(sample);
    await Promise.all([app.backup.exportBackup(null), app.backup.exportBackup(null)]);
    expect(device.shared).toHaveLength(1);
    expect(app.told()).toMatch(/^Backup made without a passphrase: 22 cards/);
    await app.pick('');
    expect(app.told()).toMatch(/it is empty/);
    app.backup.startExport();
    expect(app.told()).toBeNull();
  });
});

describe('restore', () => {
  const LATER = '2027-01-06T23:59:00Z';

  test('the offer counts what this device would lose, and comes back after an export', async () => {
    const isEarly = ({ date }) => date <= '2026-12-20';
    const [kept, gone] = sample.chains;
    const older = {
      ...sample,
      exportedAt: '2026-12-20T12:00:00.000Z',
      dayCards: sample.dayCards.filter(isEarly),
      entries: sample.entries.filter(isEarly),
      chains: sample.chains.filter((chain) => chain !== gone),
      chainLinks: sample.chainLinks.filter((link) => link.chainId !== gone.id),
    };
    const editedLater = (rows, row) =>
      rows.map((other) => (other === row ? { ...row, updatedAt: LATER } : other));
    const here = {
      ...sample,
      dayCards: editedLater(sample.dayCards, sample.dayCards[0]),
      chains: editedLater(sample.chains, kept),
      settings: { analyticsOptOut: false, toTalkAbout: 'Saturday' },
    };
    const app = await launchStores(here);
    await app.pick(older);
    const { offer } = app.backup.step;
    expect(offer.madeOn).toBe('2026-12-20');
    expect(offer.losses).toEqual([
      expect.stringMatching(/^13 cards \(Dec 2\d, 2026 – Jan 6, 2027\) that the backup lacks$/),
      expect.stringMatching(/^Later changes to 1 card \(Dec \d+, 2026\)$/),
      '1 chain that the backup lacks',
      'Later changes to 1 chain',
      'What you wrote to talk about',
    ]);

    app.backup.startExport();
    app.backup.cancelExport();
    expect(app.backup.step).toEqual({ name: 'confirm', offer, result: null });
    app.backup.startExport();
    expect(rowsOf(await app.exported())).toEqual(rowsOf(here));
    expect(app.backup.step).toMatchObject({ name: 'confirm', result: { tone: 'done' } });
    await app.backup.confirmRestore();
    expect(rowsOf(await app.exported())).toEqual(rowsOf(older));

    await app.pick(here);
    expect(app.backup.step.offer.losses).toEqual([]);
    app.backup.cancelRestore();
    await app.exported();
    expect(app.backup).toMatchObject({ step: { name: 'idle' }, offer: null });
  });

  test('session prep comes from the file, but notes and analytics never come back on', async () => {
    const prep = { reportName: 'J.', toTalkAbout: 'Work', sessionWeekday: 4, reportPreset: '14' };
    const on = { analyticsOptOut: false, includeNotes: true };
    const off = { analyticsOptOut: true, includeNotes: false };
    const app = await launchStores(angerDiary({}));
    for (const [inFile, after] of [
      [on, on],
      [off, off],
      [on, off],
    ]) {
      await app.restore(makeBackup({ settings: { ...prep, ...inFile, proUnlocked: true } }));
      expect((await app.exported()).settings).toEqual({ ...prep, ...after });
    }
    expect(app.preferences.proUnlocked).toBe(false);
    await app.restore(sample);
    expect(app.preferences).toMatchObject({ ...off, toTalkAbout: '', reportPreset: 'week' });
  });

  test('an envelope that is altered, cut or asks for too much memory is refused', async () => {
    const app = await launchStores();
    await app.pick({ ...sealed, kdf: { ...sealed.kdf, N: 2 ** 24 } });
    expect(app.told()).toMatch(/damaged: it has no valid “kdf.N”/);

    const { ciphertext } = sealed.cipher;
    for (const [changed, why] of [
      [`AAAA${ciphertext.slice(4)}`, /passphrase is wrong, or the file was altered/],
      [ciphertext.slice(0, 8), /encrypted part is cut short/],
    ]) {
      await app.pick({ ...sealed, cipher: { ...sealed.cipher, ciphertext: changed } });
      await app.backup.submitPassphrase(PASSPHRASE);
      expect(app.backup.step.problem).toMatch(why);
    }
  });

  test('a backup that is decrypted behind the lock asks for its passphrase again', async () => {
    const app = await launchStores(sample, { locked: true });
    await app.pick(sealed);
    const decrypting = app.backup.submitPassphrase(PASSPHRASE);
    leaveUntilLocked(app);
    await decrypting;
    expect(app.backup).toMatchObject({ step: { name: 'passphrase', problem: null }, offer: null });
  });
});

describe('nothing outlives an erase', () => {
  test.each([
    ['a backup that waits for a yes', (app) => app.pick(sample)],
    ['a backup that waits for its passphrase', (app) => app.pick(sealed)],
    [
      'a backup being decrypted',
      async (app) => {
        await app.pick(sealed);
        return { work: app.backup.submitPassphrase(PASSPHRASE) };
      },
    ],
    [
      'a restore being written',
      async (app) => {
        await app.pick(sample);
        return { work: app.backup.confirmRestore() };
      },
    ],
    ['an export being made', (app) => ({ work: app.backup.exportBackup(PASSPHRASE) })],
  ])('%s', async (_, begin) => {
    const app = await launchStores(sample, { locked: true });
    const begun = await begin(app);
    expect(app.backup.step.name).not.toBe('idle');
    leaveUntilLocked(app);
    await Promise.all([app.erase.eraseEverything(), begun?.work]);

    await app.backup.confirmRestore();
    expect(app.backup).toMatchObject({ step: { name: 'idle' }, offer: null });
    expect([app.told(), device.shared, [...device.files.keys()]]).toEqual([null, [], []]);
    expect(device.query('SELECT * FROM day_cards')).toEqual([]);
  });
});
