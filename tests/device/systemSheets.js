const { Platform } = require('react-native');
const { angerDiary } = require('../support/diaries');
const { device } = require('../support/fakeDevice');

const isIos = Platform.OS === 'ios';
const DIARY = angerDiary({ 0: 4 });

async function openPreview(app) {
  await app.tab('Reports');
  await app.tap('Preview');
}

module.exports = (appTest) => {
  appTest('in Expo Go too, Preview, Print and Share get the same document', async (app) => {
    device.isExpoGo = true;
    await app.startWith(DIARY);
    await openPreview(app);
    await app.tap('Share PDF');
    await app.tap('Print');
    const preview = app.screen.getByLabelText('Report').props;
    const sent = {
      uri: expect.stringMatching(/^file:\/\/\/cache\/exports\/.*2027-01-04.*2027-01-06\.pdf$/),
      text: preview.source.html,
    };
    expect([...device.shared, ...device.printed]).toEqual([sent, sent]);
    expect(device.callsTo('pdf')[0][0]).toMatchObject({
      width: 612,
      height: 792,
      textZoom: 100,
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
    });

    expect(preview).toMatchObject({
      javaScriptEnabled: false,
      dataDetectorTypes: ['none'],
      allowsLinkPreview: false,
      incognito: true,
      setBuiltInZoomControls: true,
      // The library hands any address outside this list to the browser, unasked.
      originWhitelist: ['*'],
    });
    const loads = (url) => preview.onShouldStartLoadWithRequest({ url });
    expect(['about:blank', 'https://example.com/', 'tel:988'].map(loads)).toEqual([
      true,
      false,
      false,
    ]);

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

    const cached = () => [...device.files.keys()].filter((uri) => uri.startsWith('file:///cache'));
    expect(cached()).not.toEqual([]);
    await app.relaunch();
    expect(cached()).toEqual([]);
  });

  appTest('each system sheet survives a lock: nothing shows, and it works again', async (app) => {
    async function lockBehind(sheet) {
      expect(device.sheet?.name).toBe(sheet);
      await app.leaveFor(61_000);
      await app.see('Locked');
      expect(app.wholeScreen()).not.toMatch(/Anger/);
    }
    await app.startWith(DIARY, { locked: true });
    await app.enterPin('2580');
    await openPreview(app);
    device.holdsSheets = true;

    // Android's sheets are other apps' screens, which the user closes to come back.
    await app.tap('Share PDF');
    await lockBehind('share');
    if (!isIos) await app.act(() => device.closeSheet());
    expect(device.sheet).toBeNull();
    await app.enterPin('2580');

    await app.tap('Print');
    await lockBehind(isIos ? 'print' : undefined);
    expect(device.sheet).toBeNull();
    await app.enterPin('2580');
    device.holdsSheets = false;
    await app.tap('Print');
    await app.find('button', 'Print', { disabled: false });
    await app.dontSee(/could not/);
    // On iOS expo-print still waits for the closed dialog, so the share sheet stands in.
    expect([device.printed.length, device.shared.length]).toEqual(isIos ? [1, 2] : [2, 1]);

    device.holdsSheets = true;
    await app.pickFile(DIARY);
    await lockBehind('pick');
    await app.act(() => device.closeSheet());
    await app.expectCount('button', 'Replace my data', 0);
    await app.enterPin('2580');
    await app.find('button', 'Replace my data');
  });
};
