const sample = require('../fixtures/four-weeks.json');
const { rowsOf } = require('../support/diaries');

module.exports = (test) => {
  for (const passphrase of [undefined, 'correct horse café']) {
    test(`check 11: export, erase and restore, ${passphrase ? 'encrypted' : 'plain'}`, async (app, expect) => {
      await app.startWith(sample);
      const file = await app.exportBackup(passphrase);
      expect(JSON.stringify(file).includes('Sertraline')).toBe(!passphrase);

      await app.eraseAll();
      await app.tab('History');
      await app.see("Fill in today's card.");
      await app.restore(file, passphrase);

      await app.pickFile(JSON.stringify(file).slice(0, 20_000));
      await app.see(/^This backup is damaged: it is cut short/);
      expect(rowsOf(await app.exportBackup())).toEqual(rowsOf(sample));
    });
  }
};
