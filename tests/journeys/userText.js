const { MIXED_TEXT } = require('../support/diaries');

module.exports = (test) => {
  test('markup and other scripts stay as typed on screen, in print and after a restore', async (app, expect) => {
    await app.firstRun();
    await app.addItem('medication', MIXED_TEXT);
    await app.answer(MIXED_TEXT, 'Partial');
    await app.type('Notes', `Note of the day: ${MIXED_TEXT}`);
    await app.save();
    await app.tab('Chains');
    await app.see('Start a chain.');
    await app.tap('New chain');
    await app.tap('Add link');
    await app.type('Link 1', MIXED_TEXT);
    await app.save();
    await app.tap('Back');
    await app.restore(await app.exportBackup());

    await app.openInHistory('January 6');
    await app.expectStored(MIXED_TEXT, 'Partial');
    await app.see(`Note of the day: ${MIXED_TEXT}`);
    await app.tab('Chains');
    await app.tap(/^Untitled chain, Complete/);
    await app.expectValue('Link 1', MIXED_TEXT);

    await app.tab('Reports');
    await app.type('Name or initials', MIXED_TEXT);
    await app.tap('Include chains', 'switch');
    // The name, the label twice, the note and the link. A PDF's text order for Arabic varies.
    const text = await app.printedText();
    expect(text.match(/<b>&"/g)).toHaveLength(5);
    expect(text.normalize('NFKC').match(/愤怒 ?Гнев/g).length).toBeGreaterThanOrEqual(5);
  });
};
