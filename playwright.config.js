const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./scripts/chromium');
const { PHONE } = require('./tests/support/browserApp');

module.exports = defineConfig({
  testDir: 'tests/browser',
  // The tours run one after another. Started last, they would leave the other worker idle.
  projects: [{ testMatch: 'tours.spec.js' }, { testIgnore: 'tours.spec.js' }],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    actionTimeout: 15_000,
    serviceWorkers: 'block',
    launchOptions: launchOptions({ prefersShell: true }),
  },
});
