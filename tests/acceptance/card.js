module.exports = (test) => {
  test('check 1: a draft keeps 0 apart from unanswered', async (app, expect) => {
    await app.firstRun();
    await app.answer('Anger', 0);
    await app.save('Save draft');
    await app.relaunch();

    await app.tab('History');
    await app.tap('Card of Wednesday, January 6, 2027, Draft');
    await app.expectStored('Anger', '0');
    await app.expectStored('Sadness', 'Unanswered');

    await app.tab('Reports');
    const text = await app.printedText();
    expect(text).toContain('Wed 6 draft');
    expect(text).toMatch(/Anger 0 0\.0 \(1\)[ —]*Sadness –/);
  });

  test('check 2: a rename leaves the old day as it was', async (app) => {
    await app.firstRun();
    await app.openDay('2027-01-05');
    await app.answer('Anger', 3);
    await app.save();
    await app.openItems();
    await app.renameItem('Anger', 'Irritation');

    await app.openInHistory('January 5');
    await app.expectStored('Anger', '3');
    await app.dontSee(/Irritation/);

    await app.tab('Today');
    await app.edit();
    await app.see('now Irritation');
    await app.openDay('2027-01-06');
    await app.find('radio', 'Irritation, 3', { checked: false });
    await app.dontSee('Anger');
  });

  test('check 12: offline, a card completes and the Crisis sheet opens', async (app) => {
    await app.firstRun();
    await app.goOffline();
    await app.answer('Fear', 4);
    await app.save();
    await app.see('Today’s card is complete');
    await app.tap('Crisis help');
    await app.see(/call 911 or your local emergency services/);
    await app.find('button', 'Call 988');
    await app.find('button', 'Text HOME to 741741');
    await app.see('Nobody monitors this diary. Calls and texts need phone service.');

    await app.tap('Close');
    await app.openInHistory('January 6');
    await app.expectStored('Fear', '4');
    await app.tab('Reports');
    await app.find('button', 'Preview');
    await app.exportBackup();
  });
};
