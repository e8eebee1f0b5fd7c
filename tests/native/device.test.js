// What only a phone does: system dialogs, the keychain, the cache, and their failures.
const { Platform } = require('react-native');
const sample = require('../fixtures/four-weeks.json');
const { angerDiary } = require('../support/diaries');
const { device } = require('../support/fakeDevice');
const { appTest } = require('../support/nativeApp');

const isIos = Platform.OS === 'ios';

appTest(
  'Preview, Print and Share get the same document; only a failure shows an error',
  async (app) => {
    await app.startWith(sample);
    await app.tab('Reports');
    await app.tap('Preview');
    await app.tap('Share PDF');
    await app.tap('Print');
    const preview = app.screen.getByLabelText('Report').props;
    expect(preview.javaScriptEnabled).toBe(false);
    expect(preview.onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
    const sent = {
      uri: 'file:///cache/exports/report-2027-01-04-to-2027-01-06.pdf',
      text: preview.source.html,
    };
    expect([...device.shared, ...device.printed]).toEqual([sent, sent]);
    expect(device.callsTo('pdf')[0][0]).toMatchObject({
      width: 612,
      height: 792,
      textZoom: 100,
      margins: { top: 36 },
    });

    for (const [call, button, message] of [
      ['pdf', 'Share PDF', 'The PDF could not be shared.'],
      ['file.write', 'Print', 'The report could not be printed.'],
      ['share', 'Share PDF', 'The PDF could not be shared.'],
      ['print', 'Print', 'The report could not be printed.'],
    ]) {
      device.broken = new Set([call]);
      await app.tap(button);
      await app.see(message);
    }
    device.broken.clear();
    device.printError = Object.assign(new Error('Printing did not complete'), {
      code: 'ERR_PRINT_INCOMPLETE',
    });
    await app.tap('Print');
    await app.find('button', 'Print', { disabled: false });
    await app.dontSee(/could not/);

    expect(device.files.size).toBeGreaterThan(0);
    await app.relaunch();
    expect(device.files.size).toBe(0);
  },
);

appTest(
  'crisis links open the dialer and messages, even when the diary cannot open',
  async (app) => {
    device.broken.add('sqlite.open');
    await app.launch();
    await app.see('The diary did not open');
    await app.tap('Crisis help');
    for (const name of ['Call 911', 'Call 988', 'Text 988', 'Text HOME to 741741'])
      await app.tap(name);
    expect(device.callsTo('openURL').flat()).toEqual([
      'tel:911',
      'tel:988',
      'sms:988',
      `sms:741741${isIos ? '&' : '?'}body=HOME`,
    ]);

    device.broken = new Set(['openURL']);
    await app.tap('Call 988');
    await app.see(/could not open that/);
    await app.tap('Close');
    await app.tap('Retry');
    await app.find('button', 'I understand');
    expect(device.callsTo('excludeFolder')).toEqual(isIos ? [['/documents/SQLite']] : []);
  },
);

appTest('a failed read is an error, never an empty diary', async (app) => {
  await app.startWith(angerDiary({ '-1': 4 }));
  const before = device.dump();
  device.failSql(/FROM settings/);
  await app.relaunch();
  await app.see('The diary did not open');
  await app.tap('Retry');

  await app.find('button', 'Complete');
  device.failSql(/FROM day_cards/);
  await app.tap('Previous day');
  await app.see(/could not be read/);
  await app.expectCount('button', 'Complete', 0);
  await app.tap('Retry');
  await app.expectAnswer('Anger', 4);

  device.failSql(/FROM day_cards/);
  await app.tab('History');
  await app.see(/could not be read/);
  await app.dontSee("Fill in today's card.");
  await app.tap('Retry');
  await app.find('button', /^Card of Tuesday/);
  expect(device.dump()).toEqual(before);
});

appTest('a failed save names a full disk, keeps the form and offers a retry', async (app) => {
  await app.firstRun();
  device.failSql(/unsaved_work/);
  await app.answer('Anger', 3);
  await app.see(/unsaved changes could not be stored/);
  device.failSql(/COMMIT/, 'database or disk is full');
  await app.tap('Complete');
  await app.see(/^Storage is full/);
  await app.dontSee('Saved');
  await app.expectAnswer('Anger', 3);
  await app.tap('Retry');
  await app.see('Jan 6: Complete');
});

appTest('each device failure during a backup shows an error and changes nothing', async (app) => {
  await app.startWith(sample);
  const before = device.dump();
  await app.tab('Settings');
  await app.tap('Encrypt with a passphrase', 'switch');
  await app.type('Passphrase', 'short');
  await app.tap('Export backup');
  await app.see('Use at least 8 characters.');
  await app.see('The two passphrases are not the same.');
  await app.type('Passphrase', 'long enough');
  await app.type('Repeat passphrase', 'long enough');

  for (const [exportCall, restoreCall] of [
    ['random', 'pick'],
    ['encrypt', 'file.read'],
    ['file.write', 'pick'],
    ['share', 'pick'],
  ]) {
    device.broken = new Set([exportCall, restoreCall]);
    await app.tap('Export backup');
    await app.see('The backup could not be made or shared.');
    await app.pickFile(sample);
    await app.see(/^The backup could not be restored/);
  }
  expect(device.shared).toEqual([]);
  expect(device.dump()).toEqual(before);
});

appTest('a tap re-renders its own row and no other', async (app) => {
  await app.firstRun();
  const AnswerRow = require('../../src/components/card/AnswerRow').AnswerRow;
  const rows = () => app.screen.UNSAFE_getAllByType(AnswerRow).map((row) => row.props);
  const before = rows();
  await app.answer('Fear', 3);
  const rendered = rows().filter((props, index) => props !== before[index]);
  expect(rendered.map((props) => props.line.label)).toEqual(['Fear']);
});

appTest('the notes field grows inside a view that follows the keyboard', async (app) => {
  await app.firstRun();
  const { KeyboardAwareScrollView } = require('react-native-keyboard-controller');
  const scroll = app.screen.UNSAFE_getByType(KeyboardAwareScrollView);
  expect(scroll.props.bottomOffset).toBeGreaterThan(0);
  expect(app.rntl.within(scroll).getByLabelText('Notes').props).toMatchObject({
    multiline: true,
    scrollEnabled: false,
  });
});
