const personalCard = require('../fixtures/personal-card.json');
const sealedBackup = require('../fixtures/release-1/encrypted.json');
const { seededDevice } = require('./seededDevice');

const THURSDAY_EVENING = '2027-01-07T23:00:00Z';
const LONG_LABEL = 'Overwhelmed/hopeless, unable to start it';

const start = (app, options) => app.startWith(personalCard, { now: THURSDAY_EVENING, ...options });

/**
 * Walks that between them open every screen and dialog, and press every kind of control. Each calls
 * `look` with the name of what is on screen.
 */
const TOURS = {
  async 'a first run and the lock'(app, look) {
    await app.launch({ now: '2027-01-07T06:00:00Z' });
    await app.find('button', 'I understand');
    await look('disclaimer');
    await app.tap('Crisis help');
    await app.control('button', 'Close').hover();
    await look('crisis');
    await app.tap('Close');
    await app.tap('I understand');
    await app.find('button', 'Fit it to my card');
    await look('first card');
    await app.tap('Open yesterday’s card');
    await app.tap('Go to today');
    await app.tap('Add medication');
    await app.tap('Cancel');
    await app.tap('Fit it to my card');
    await app.tap('Back');
    await app.tab('History');
    await look('empty history');
    await app.tap('Open the card');

    await app.setPin('2580');
    await app.tap('Change PIN');
    await look('PIN pad');
    await app.tap('Back');
    await app.tap('Remove lock');
    await app.tap('Back');
    await app.relaunch();
    await app.find('button', 'Enter');
    await look('lock');
    await app.enterPin('2580');
    await app.find('button', 'Complete');
    await app.relaunch();
    await app.tap('Forgot PIN?');
    await look('forgotten PIN');
    await app.tap('Erase everything');
    await app.find('button', 'I understand');
  },

  async 'the card'(app, look) {
    await start(app);
    await app.answer('Sadness', 4);
    await app.tap('Clear Sadness');
    await app.tap('Rest are 0, Emotions');
    await app.tap('Undo, Emotions');
    await app.tap('Rest are No, Target behaviors');
    await app.answer('Drinking', 'Yes');
    await app.tap('Drinking, one more');
    await app.tap('TIPP', 'checkbox');
    await app.answer('TIPP', 5);
    await look('card');
    await app.tap('Remove rating of TIPP');
    await app.tap(/^Rate TIPP/);
    await app.tap('All skills');
    await look('all skills');
    await app.tap('Show fewer');
    await app.tap('Choose a date');
    await look('date picker');
    await app.tap('Close modal', 'button', { x: 60, y: 20 });
    await app.tap('Choose a date');
    await app.tap('Wednesday, January 6, 2027');
    await app.tap(/: Thu, Jan 7$/);
    await app.save('Save draft');
    await app.save();
    await look('complete card');
    await app.tap('Add something to talk about');
    await look('topic dialog');
    await app.tap('Done');
    await app.tap('Make a backup');
    await app.tab('Today');
    await app.edit();
    await app.answer('Joy', 1);
    await app.tap('Discard');
    await look('discard');
    await app.tap('Discard changes');

    await app.openDay('2027-01-02');
    await app.tap('Start a chain: Drinking');
    await app.type('Title', 'Saturday night');
    await app.tap('Add link');
    await app.tap('Add link');
    await app.type('Link 1', 'I felt left out');
    await app.tap('Change point at link 1', 'checkbox');
    await app.tap('Move link 1 down');
    await look('chain editor');
    await app.tap('Delete link 2');
    await app.tap('Delete link');
    await app.tap('Clear day');
    await app.tap('Choose a day');
    await app.tap('Saturday, January 2, 2027');
    await app.tap('None', 'radio');
    await app.save();
    await app.tab('Chains');
    await app.find('button', /^Saturday night/);
    await look('chains');
    await app.tap('New chain');
    await app.tap('Back');
    await app.tap(/^Saturday night/);
    await app.tap('Delete');
    await app.tap('Delete chain');
  },

  async 'History and Reports'(app, look) {
    await start(app);
    await app.tab('History');
    await app.find('button', /^Card of/);
    await look('history');
    await app.tap(/^No card: Sun, Jan 3/);
    await app.tap('Back');
    await app.openInHistory('January 5');
    await app.find('button', 'Edit');
    await look('read-only card');
    await app.tap('Delete');
    await look('delete card');
    await app.tap('Delete card');
    await app.find('button', /^No card: Tue, Jan 5/);

    await app.tab('Reports');
    await app.tap('Since last session', 'radio');
    await look('Pro prompt');
    await app.tap('Not now');
    await app.tap('Since last session', 'radio');
    await app.tap('Buy');
    await app.see('Which day is your session?');
    await look('session day');
    await app.tap('Thursday', 'radio');
    await app.tap('Dismiss');
    await app.tap(/^Session on Thursday/);
    await app.tap('Cancel');
    await app.type('To talk about', 'Saturday night');
    await app.openRow('Suicide');
    await look('reports');
    await app.tap('Clear the topic');
    await app.tap('Undo');
    await app.tap('Custom', 'radio');
    await app.tap('Pick the start on a calendar');
    await app.tap('Cancel');
    await app.tap('Review');
    await app.tap('Include notes', 'switch');
    await look('review');
    await app.tap(/^Drafts/);
    await app.tap('Back');
    await app.tap(/^Missing days: Sun, Jan 3/);
    await app.tap('Back');
    await app.tap('Preview');
    await app.find('button', 'Print');
    await look('preview');
    await app.printedHtml(() => app.tap('Print'));
    await app.printedHtml(() => app.tap('Share PDF'));
  },

  async 'Items and Settings'(app, look) {
    await start(app);
    await app.openItems();
    await app.addItem('emotion', LONG_LABEL);
    await app.archiveItem('Guilt');
    await look('items');
    await app.tap('Unarchive Guilt');
    await app.editItem('Joy');
    await look('rename or replace');
    await app.nameItem('Delight', 'Rename');
    await app.replaceItem('Delight', 'Calm');
    await app.tap('Reorder');
    await app.tap('Move Calm up');
    await look('reorder');
    await app.tap('Done');
    await app.tap('Back');

    await look('settings');
    await app.tap('Opt out of analytics', 'switch');
    await app.tap('Fail', 'radio');
    await app.tap('Restore purchase');
    await app.tap('Unlock Pro');
    await app.tap('Not now');
    await app.tap('Export backup');
    await look('export choice');
    await app.tap('Export with a passphrase');
    await app.tap('Show passphrase', 'switch');
    await app.tap('Encrypt and export');
    await look('new passphrase');
    await app.tap('Cancel');
    await app.tap('Got it');
    await app.exportBackup();
    await app.pickFile(sealedBackup);
    await app.type('Backup passphrase', 'release one café');
    await look('passphrase');
    await app.tap('Open backup');
    await app.find('button', 'Replace my data');
    await look('restore');
    await app.tap('Export this diary first');
    await app.tap('Cancel');
    await app.tap('Replace my data');
    await app.see(/^Restored/);
    await app.tap('Erase all data');
    await app.tap('Cancel');

    const { bytes } = await seededDevice(personalCard);
    await app.putOnDevice({ bytes: bytes.fill(7, 100, 300) });
    await app.page.goto(app.url);
    await app.tap('Retry');
    await app.find('button', 'Start again');
    await look('start-up error');
    await app.tap('Start again');
    await app.tap('Cancel');
  },
};

module.exports = { TOURS, THURSDAY_EVENING };
