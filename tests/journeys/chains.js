const { chainDiary } = require('../support/chainDiaries');
const { makeCard, TODAY } = require('../support/diaries');
const { device } = require('../support/fakeDevice');

module.exports = (test) => {
  test('opening a chain redraws no row of the list behind it', async (app, expect) => {
    await app.startWith(chainDiary({ links: 1 }));
    const drawRow = jest.spyOn(require('../../src/components/ui/ListRow'), 'ListRow');
    await app.tab('Chains');
    await app.find('button', /^Long night/);
    expect(drawRow).toHaveBeenCalled();
    drawRow.mockClear();
    await app.tap(/^Long night/);
    await app.expectValue('Link 1', 'Step 1');
    expect(drawRow).toHaveBeenCalledTimes(0);
    drawRow.mockRestore();
  });

  test('chain links move, and deleting the change point clears it', async (app, expect) => {
    await app.firstRun();
    await app.tab('Chains');
    await app.tap('New chain');
    await app.see('No chain yet');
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
    expect(device.query('SELECT * FROM chains')).toMatchObject([
      {
        date: '2027-01-06',
        change_point_link_id: null,
        target_label_snapshot: 'Substance use',
        status: 'complete',
      },
    ]);
    expect(device.query('SELECT text FROM chain_links ORDER BY position')).toEqual([
      { text: 'One' },
      { text: 'Two' },
    ]);

    device.failSql(/^DELETE FROM chains/);
    await app.tap('Delete');
    await app.tap('Delete chain');
    await app.see(/^“After the call”: Could not delete/);
    await app.dontSee('Saved');
    await app.tap('Delete');
    await app.tap('Delete chain');
    await app.see('Start a chain.');
    await app.see('The chain was deleted.');
  });

  test('a chain open in two tabs is one form, and deleting it closes both', async (app) => {
    await app.startWith({ ...chainDiary(), dayCards: [makeCard(TODAY)] });
    await app.tab('Chains');
    await app.tap(/^Long night/);
    await app.type('Title', 'Longer night');
    await app.tab('Today');
    await app.tap('Long night, Complete, Unsaved changes');
    await app.expectValue('Title', 'Longer night');
    await app.tap('Delete');
    await app.tap('Delete chain');
    await app.find('button', 'Edit');
    await app.expectCount('button', /^Long night/, 0);
    await app.tab('Chains');
    await app.see('Start a chain.');
  });

  test('a key in a chain draws its own field and no other', async (app, expect) => {
    await app.startWith(chainDiary({ links: 4 }));
    await app.tab('Chains');
    await app.tap(/^Long night/);
    await app.type('Title', 'Longer night');
    // A field that is drawn again gets new props.
    const drawn = () => app.screen.root.findAllByType('TextInput').map((field) => field.props);
    for (const label of ['Link 2', 'Consequences']) {
      const before = drawn();
      await app.type(label, 'Typed');
      const redrawn = drawn().filter((props) => !before.includes(props));
      expect(redrawn.map((props) => props['aria-label'])).toEqual([label]);
    }
  });
};
