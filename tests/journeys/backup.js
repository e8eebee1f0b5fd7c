const sample = require('../fixtures/four-weeks.json');
const { rowsOf } = require('../support/diaries');

module.exports = (test) => {
  test('bad files are refused by cause, and files as people save them restore', async (app, expect) => {
    await app.startWith(sample);
    for (const [file, message] of [
      [Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16, 74, 70]), /not a backup from this app/],
      ['', /it is empty/],
      [{ name: 'something else' }, /it has no schemaVersion/],
      [{ ...sample, schemaVersion: 3 }, /newer version/],
      [{ ...sample, items: sample.items.slice(1) }, /damaged: entries, row 1 refers to an item/],
      [app.hugeFile(500 * 1024 * 1024), /larger than the 100 MB limit/],
    ]) {
      await app.pickFile(file);
      await app.see(message);
    }
    await app.pickFile(require('../fixtures/release-1/encrypted.json'));
    await app.type('Backup passphrase', 'not the passphrase');
    await app.tap('Open backup');
    await app.see('The passphrase is wrong, or the file was altered.');
    await app.tap('Cancel');
    expect(rowsOf(await app.exportBackup())).toEqual(rowsOf(sample));

    const backwards = (_, value) =>
      value?.constructor === Object
        ? Object.fromEntries([['extra', 1], ...Object.entries(value).reverse()])
        : value;
    const resaved = `\uFEFF${JSON.stringify(sample, backwards, '\t').replaceAll('\n', '\r\n')}`;
    for (const mimeType of ['application/octet-stream', 'text/plain']) {
      await app.pickFile(resaved, mimeType);
      await app.tap('Replace my data');
      await app.see(/^Restored 22 cards/);
    }
    expect(rowsOf(await app.exportBackup())).toEqual(rowsOf(sample));
  });
};
