const sample = require('../fixtures/four-weeks.json');
const { angerDiary, rowsOf } = require('../support/diaries');
const { device } = require('../support/fakeDevice');
const { withDamage } = require('../support/fakeSqlite');
const { seededDevice } = require('../support/seededDevice');

module.exports = (test) => {
  test('an export is plain only when that was chosen for it, even across a lock', async (app, expect) => {
    await app.startWith(angerDiary({ 0: 3 }), { locked: true });
    await app.enterPin('2580');
    const encrypt = await app.prepareExport('correct horse ');
    await app.tap(encrypt);
    await app.see(/^Remove the space at the end/);
    expect((await app.field('Passphrase')).props.secureTextEntry).toBe(true);
    await app.tap('Show passphrase', 'switch');
    expect((await app.field('Passphrase')).props.secureTextEntry).toBe(false);
    await app.type('Passphrase', 'correct horse');
    await app.tap(encrypt);
    await app.see('The two passphrases are not the same.');

    await app.leaveFor(61_000);
    await app.enterPin('2580');
    await app.tap(encrypt);
    await app.see('Use at least 8 characters.');
    await app.expectValue('Passphrase', '');
    expect(device.shared).toEqual([]);
    await app.tap('Cancel');

    device.broken.add('share');
    await app.tap(await app.prepareExport());
    await app.see('The backup could not be made or shared.');
    device.broken.clear();
    expect((await app.exportBackup()).dayCards).toHaveLength(1);
    await app.dontSee('The backup could not be made or shared.');
  });

  test('a restore names what would go, unsaved work too, and offers an export first', async (app, expect) => {
    await app.startWith(angerDiary({ '-2': 1, '-1': 3 }));
    await app.type('Notes', 'Not saved yet');
    await app.pickFile(app.hugeFile(500 * 1024 * 1024));
    await app.see(/larger than the 100 MB limit/);

    await app.pickFile(
      { ...angerDiary({ '-2': 1 }), exportedAt: '2027-01-04T15:00:00Z' },
      'text/plain',
    );
    await app.dontSee(/larger than the 100 MB limit/);
    await app.see('Made on Jan 4, 2027. It holds 1 card (Jan 4, 2027), 1 item and 0 chains.');
    await app.see('1 card (Jan 5, 2027) that the backup lacks');
    await app.see('Unsaved changes: Wed, Jan 6');

    await app.tap('Export this diary first');
    const file = await app.exportedText(() => app.tap('Export without a passphrase'));
    expect(JSON.parse(file).dayCards).toHaveLength(2);
    await app.see(/^Backup made without a passphrase: 2 cards/);
    await app.tap('Replace my data');
    await app.see(/^Restored 1 card/);
  });

  test('a diary from a newer version is replaced only past a warning, and stays locked', async (app, expect) => {
    const { bytes, secrets } = await seededDevice(sample, { locked: true });
    bytes.writeUInt32BE(99, 60);
    await app.putOnDevice({ bytes, secrets });
    await app.launch();
    await app.see(/saved by a newer version/);
    await app.tap('Start again');
    await app.see(/is not damaged: updating the app will open it/);
    await app.tap('Cancel');

    await app.offerFile('', () => app.tap('Restore backup'));
    await app.see(/it is empty/);
    const backup = angerDiary({ 0: 3 });
    await app.offerFile(backup, () => app.tap('Restore backup'));
    await app.see(/is not damaged: updating the app will open it/);
    await app.tap('Replace my data');
    await app.tap('I understand');
    await app.enterPin('2580');
    expect(rowsOf(await app.exportBackup())).toEqual(rowsOf(backup));
  });

  test('a damaged diary can be started again', async (app) => {
    await app.putOnDevice({ bytes: withDamage((await seededDevice(sample)).bytes) });
    await app.launch();
    await app.tap('Retry');
    await app.see(/file on this device is damaged/);
    await app.tap('Start again');
    await app.see(/will be deleted for good/);
    await app.tap('Erase everything');
    await app.find('button', 'I understand');
  });
};
