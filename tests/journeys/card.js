module.exports = (test) => {
  test('a card answered at 23:59 and completed at 00:01 stays on its day', async (app) => {
    await app.firstRun({ now: '2027-01-07T04:59:00Z' });
    await app.answer('Anger', 2);
    await app.passTime(120_000);
    await app.see('Yesterday, Jan 6, 2027');
    await app.save();
    await app.see('Jan 6: Complete');

    await app.leaveFor(1000);
    await app.see('Jan 7: No card yet');
    await app.dontSee(/^Still up/);
  });

  test('an untouched Today moves on at midnight and offers yesterday', async (app) => {
    await app.firstRun({ now: '2027-01-07T04:59:00Z' });
    await app.passTime(120_000);
    await app.see('Today, Jan 7, 2027');
    await app.tap(/^Still up/);
    await app.see('Yesterday, Jan 6, 2027');
  });

  test('a card saved in Auckland keeps its date in Los Angeles', async (app) => {
    await app.firstRun({ zone: 'Pacific/Auckland' });
    await app.see('Today, Jan 7, 2027');
    await app.answer('Joy', 5);
    await app.save();

    await app.setZone('America/Los_Angeles');
    await app.leaveFor(1000);
    await app.see('Today, Jan 6, 2027');
    await app.find('button', 'Next day', { disabled: true });
    await app.openInHistory('January 7');
    await app.tap('Edit');
    await app.answer('Joy', 4);
    await app.save();
    await app.tab('Reports');
    await app.see('0 logged');
  });

  test('unsaved work outlives a date change and a kill, and is no card', async (app, expect) => {
    const lines = Array.from({ length: 40 }, (_, index) => `Line ${index + 1}`).join('\n');
    await app.firstRun();
    await app.answer('Shame', 0);
    await app.type('Notes', lines);
    await app.tap('Previous day');
    await app.expectValue('Notes', '');
    await app.relaunch();

    await app.see('Unsaved changes');
    await app.expectAnswer('Shame', 0);
    await app.expectValue('Notes', lines);
    await app.tab('History');
    await app.see("Fill in today's card.");
    await app.tab('Reports');
    await app.find('button', 'Unsaved changes, not in this report: Wed, Jan 6');
    expect((await app.exportBackup()).dayCards).toEqual([]);
    await app.see('Unsaved changes are not in a backup: Wed, Jan 6.');

    await app.tab('History');
    await app.tap('Not yet saved: Wed, Jan 6');
    await app.tap('Discard');
    await app.tap('Discard changes');
    await app.relaunch();
    await app.expectValue('Notes', '');
    await app.dontSee('Unsaved changes');
  });

  test('editing an old note after a rename and an archive changes nothing else', async (app) => {
    await app.firstRun();
    await app.answer('Anger', 4);
    await app.answer('Fear', 0);
    await app.save();
    await app.openItems();
    await app.renameItem('Anger', 'Irritation');
    await app.renameItem('Sadness', 'Grief');
    await app.tap('Archive Fear');
    await app.addItem('emotion', 'Envy');
    await app.sleepUntilTomorrow();

    await app.openInHistory('January 6');
    await app.tap('Edit');
    await app.see('not on this card yet');
    await app.tap('Rest are 0, Emotions');
    await app.tap('Undo, Emotions');
    await app.type('Notes', 'Added later');
    await app.save('Save draft');
    await app.tap('Back');
    await app.see('Added later');
    await app.expectStored('Anger', '4');
    await app.expectStored('Fear', '0');
    await app.expectStored('Sadness', 'Unanswered');
    await app.dontSee(/Envy|Irritation|Grief/);

    await app.tap('Delete');
    await app.tap('Delete card');
    await app.tap('Wednesday, January 6, 2027');
    await app.answer('Irritation', 1);
    await app.dontSee('Fear');
  });

  test('bad labels, counts and notes get a message beside the field', async (app) => {
    await app.firstRun();
    await app.answer('Self-harm', 'Yes');
    await app.type('Self-harm count', '10');
    await app.type('Self-harm count', '100');
    await app.see(/^Use a whole number from 0 to 99/);
    await app.type('Self-harm count', '0');
    await app.expectAnswer('Self-harm', 'No');
    await app.type('Self-harm count', '3');
    await app.expectAnswer('Self-harm', 'Yes');

    await app.type('Notes', 'x'.repeat(4002));
    await app.see('4,002 of 4,000');
    await app.tap('Complete');
    await app.see('The note is 2 characters over the limit of 4,000.');
    await app.see('Jan 6: No card yet');
    await app.type('Notes', '😀'.repeat(4000));
    await app.save();
    await app.openInHistory('January 6');
    await app.expectStored('Self-harm', 'Yes, 3 times');

    await app.openItems();
    await app.tap('Add emotion');
    for (const [label, message] of [
      ['   ', 'Enter a name.'],
      ['x'.repeat(41), 'The name is 1 character over the limit of 40.'],
      [' aNGER ', 'Another emotion already has this name.'],
    ]) {
      await app.type('Name', label);
      await app.tap('Add');
      await app.see(message);
    }
  });
};
