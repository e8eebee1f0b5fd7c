const { MIXED_TEXT } = require('../support/diaries');

const [LABEL, NOTE, LINK, NAME] = ['Label', 'Note', 'Link', 'Name'].map(
  (place) => `${place} ${MIXED_TEXT}`,
);

module.exports = (test) => {
  test('markup and other scripts stay as typed on screen, in print and after a restore', async (app, expect) => {
    await app.firstRun();
    await app.addItem('medication', LABEL);
    await app.answer(LABEL, 'Partial');
    await app.type('Notes', NOTE);
    await app.save();
    await app.tab('Chains');
    await app.see('Start a chain.');
    await app.tap('New chain');
    await app.tap('Add link');
    await app.type('Link 1', LINK);
    await app.save();
    await app.tap('Back');
    await app.restore(await app.exportBackup());

    await app.openInHistory('January 6');
    await app.expectStored(LABEL, 'Partial');
    await app.see(NOTE);
    await app.tab('Chains');
    await app.tap(/^Untitled chain, Complete/);
    await app.expectValue('Link 1', LINK);

    await app.nameReport(NAME);
    await app.includeChains();
    const text = await app.printedText();
    for (const typed of [LABEL, NOTE, LINK, NAME]) expect(text).toContain(typed);
  });
};
