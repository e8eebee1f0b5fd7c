const sample = require('../fixtures/four-weeks.json');
const personal = require('../fixtures/personal-card.json');
const { angerDiary } = require('../support/diaries');
const { device } = require('../support/fakeDevice');

const THURSDAY = '2027-01-07T17:00:00Z';

module.exports = (test) => {
  test('a free Thursday opens with Saturday, and buying Pro goes on to the period', async (app, expect) => {
    await app.startWith(personal, { now: THURSDAY });
    await app.tab('Reports');
    await app.find('listitem', 'Suicide: 5 on Sat 2');
    expect((await app.only('radio', '30 days')).props.accessibilityHint).toBe('Needs Pro');
    expect(await app.wholeScreen()).toMatch(
      /Earlier in the last week.*Self-harm: Sat 2.*Suicide: 1 on Mon 4.*To talk about.*Tap a row/s,
    );

    await app.tap('Since last session', 'radio');
    await app.tap('Buy');
    await app.tap('Thursday', 'radio');
    await app.see('Dec 31 – Jan 6');
    await app.expectFigure('Drinking, target behavior', 'Yes on 2 of 6 answered days');

    await app.tap('Session on Thursdays');
    await app.tap('Tuesday', 'radio');
    await app.see('Jan 5 – Jan 7');
  });

  test('the topic builds up from a card, clears with Undo, and prints after a restart', async (app, expect) => {
    await app.startWith(angerDiary({ 0: 2 }));
    await app.tab('Reports');
    await app.type('To talk about', 'Saturday night');
    await app.nameReport('J.R.');
    await app.tab('Today');
    await app.tap('Add something to talk about');
    await app.type('To talk about', 'The class');
    await app.relaunch();

    await app.tab('Reports');
    await app.tap('Clear the topic');
    await app.expectValue('To talk about', '');
    await app.tap('Undo');
    await app.expectValue('To talk about', 'Saturday night\nThe class');
    expect(await app.printedText()).toMatch(/J\.R\..*Saturday night The class/);

    const pasted = 'a'.repeat(4010);
    await app.type('To talk about', pasted);
    await app.expectValue('To talk about', pasted);
    await app.see(/10 characters over the limit of 4,000/);
  });

  test('chains stay on across tabs, and one with unsaved changes is named', async (app) => {
    await app.startWith(sample);
    await app.includeChains();
    await app.tab('Chains');
    await app.tap(/^Drank after/);
    await app.type('Prompting event', '');
    await app.tab('Reports');
    await app.see(/^1 unsaved chain/);
    await app.see('Notes in, chains in');

    await app.tap('Review');
    await app.tap(/^Chains with unsaved changes: .*Drank after/);
    await app.save();
    await app.tap('Back');
    await app.dontSee('Chains with unsaved changes');
    await app.find('switch', 'Include chains', { checked: true });
  });

  test('4, missing, 0 and blank average 2.0, and Review leads to the missing day', async (app) => {
    await app.startWith(angerDiary({ '-3': 4, '-1': 0, 0: null }), { pro: true });
    await app.choosePeriod('7 days');
    await app.expectFigure('Anger', 'average 2.0 over 2 answered days');
    await app.see('3 logged, 4 missing (3 before the first card)');
    await app.see('1 missing day');
    await app.see('Notes in, chains out');
    await app.openRow('Anger');
    await app.find('img', 'Anger by day. Jan 3: 4. Jan 5: 0. No answer on the other days.');

    await app.inReview(async () => {
      await app.tap('Missing days: Mon, Jan 4');
      await app.answer('Anger', 5);
      await app.save();
      await app.tap('Back');
    });
    await app.expectFigure('Anger', 'average 3.0 over 3 answered days');
    await app.see('Nothing to review');
  });

  test('a key draws no row again, and opening a row draws only that one', async (app, expect) => {
    await app.startWith(sample);
    await app.tab('Reports');
    await app.expectFigure('Sadness', 'average');
    const drawn = jest.spyOn(require('../../src/domain/report/markPaths'), 'markPaths');
    await app.type('To talk about', 'S');
    await app.openRow('Sadness');
    expect(drawn).toHaveBeenCalledTimes(1);
  });

  test('a topic that was not stored says so, and Share PDF shows that it is working', async (app) => {
    await app.startWith(angerDiary({ 0: 2 }));
    await app.tab('Reports');
    await app.field('To talk about');
    device.failSql(/^BEGIN/);
    await app.type('To talk about', 'Saturday');
    await app.see(/^Could not save/);
    await app.tap('Retry');
    await app.dontSee(/^Could not save/);

    await app.tap('Preview');
    device.holdsSheets = true;
    await app.tap('Share PDF');
    await app.find('button', 'Share PDF', { busy: true });
    await app.find('button', 'Print', { disabled: true });
  });

  test('a range across a clock change is the dates picked', async (app) => {
    await app.startWith(angerDiary({}), { pro: true, zone: 'America/Los_Angeles' });
    await app.customRange('2026-09-26', '2026-11-20');
    await app.tap('Pick the end on a calendar');
    await app.tap('Monday, November 2, 2026');
    await app.expectValue('End date', '2026-11-02');
    await app.see('Sep 26 – Nov 2');
    await app.see(/^0 logged, 38 missing/);
  });
};
