const { expect, test: base } = require('@playwright/test');
const { serve } = require('../../scripts/serve');
const { BrowserApp } = require('./browserApp');

const test = base.extend({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads this parameter's source.
    async ({}, provide) => {
      const site = await serve('dist');
      await provide(site);
      site.close();
    },
    { scope: 'worker' },
  ],

  // Every browser test also proves that the app asks nothing of another origin.
  async app({ page, site }, provide) {
    const elsewhere = [];
    page.context().on('request', (request) => {
      const url = request.url();
      if (!url.includes(site.url) && !url.startsWith('data:')) elsewhere.push(url);
    });
    await provide(new BrowserApp(page, site.url));
    expect(elsewhere).toEqual([]);
  },
});

function appTest(title, body) {
  test(title, ({ app }) => body(app, expect));
}

module.exports = { appTest, test };
