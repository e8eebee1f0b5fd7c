const { expect } = require('@playwright/test');
const { test } = require('../support/browserTest');
const { killRounds } = require('../support/killRounds');

test('a kill during a save or a restore leaves the diary whole', async ({ context, site }) => {
  const { save, restore } = await killRounds(context, site.url, { rounds: 4, seed: 7, days: 60 });
  expect([save.old + save.new, restore.old + restore.new]).toEqual([2, 2]);
});
