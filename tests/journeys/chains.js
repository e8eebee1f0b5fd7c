module.exports = (test) => {
  test('chain links move, and deleting the change point clears it', async (app, expect) => {
    await app.firstRun();
    await app.tab('Chains');
    await app.tap('New chain');
    await app.type('Title', 'After the call');
    await app.tap('Substance use', 'radio');
    for (const [index, text] of ['One', 'Two', 'Three'].entries()) {
      await app.tap('Add link');
      await app.type(`Link ${index + 1}`, text);
    }
    await app.tap('Change point at link 3', 'checkbox');
    await app.tap('Move link 3 up');
    await app.find('checkbox', 'Change point at link 2', { checked: true });
    await app.save('Save draft');

    await app.openItems('Target behaviors');
    await app.renameItem('Substance use', 'Drinking');
    await app.tab('Chains');
    await app.tap('Move link 1 down');
    await app.tap('Delete link 1');
    await app.tap('Delete link');
    await app.save();
    const { chains, chainLinks } = await app.exportBackup();
    expect(chains).toMatchObject([
      {
        date: '2027-01-06',
        changePointLinkId: null,
        targetLabelSnapshot: 'Substance use',
        status: 'complete',
      },
    ]);
    expect(chainLinks.map(({ position, text }) => [position, text])).toEqual([
      [0, 'One'],
      [1, 'Two'],
    ]);

    await app.tab('Chains');
    await app.tap('Delete');
    await app.tap('Delete chain');
    await app.see('Start a chain.');
  });
};
