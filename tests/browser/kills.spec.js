const { expect } = require('@playwright/test');
const { test } = require('../support/browserTest');
const { killRounds } = require('../support/killRounds');
const { migrationKills } = require('../support/migrationKills');

test('a kill during a save or a restore leaves the diary whole', async ({ context, site }) => {
  const { save, restore } = await killRounds(context, site.url, { rounds: 2, seed: 7, days: 60 });
  expect([save.old + save.new, restore.old + restore.new]).toEqual([1, 1]);
});

test('a kill during the migration from format 1 loses nothing', async ({ context, site }) => {
  const tally = await migrationKills(context, site.url, { rounds: 1, seed: 7, days: 200 });
  expect(Object.values(tally).sort()).toEqual([0, 0, 0, 1]);
});
