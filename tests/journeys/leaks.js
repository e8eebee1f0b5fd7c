const { inspect } = require('node:util');
const { device } = require('../support/fakeDevice');

const MARKER = 'ZEBRAMARK';
const queued = () => require('../../src/services/telemetry/telemetryService').telemetry.queued();

function recordLogs() {
  const lines = [];
  for (const level of ['log', 'info', 'warn', 'error', 'debug']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => lines.push(inspect(parts, { depth: 6 })));
  }
  return lines;
}

module.exports = (appTest) => {
  afterEach(() => jest.restoreAllMocks());

  appTest(
    'a release logs nothing, typed text reaches no event, and an erase leaves none of it',
    async (app) => {
      const logs = recordLogs();
      device.failureText = `Failed on "${MARKER}"`;
      async function failThenRetry(button) {
        device.failSql(/COMMIT/);
        await app.tap(button);
        await app.see(/could not (be )?save/i);
        await app.tap(button);
      }

      await app.firstRun();
      await app.tap('Add medication');
      await app.type('Name', MARKER);
      await failThenRetry('Add');
      await app.answer(MARKER, 'Yes');
      await app.type('Notes', MARKER);
      await failThenRetry('Complete');
      await app.edit();
      await app.type('Notes', `${MARKER} unsaved`);

      await app.tab('Chains');
      await app.tap('New chain');
      await app.tap('Add link');
      for (const label of [
        'Title',
        'Vulnerabilities',
        'Prompting event',
        'Link 1',
        'Consequences',
        'Solution skills',
        'Different response',
      ]) {
        await app.type(label, MARKER);
      }
      await failThenRetry('Complete');

      await app.nameReport(MARKER);
      await app.type('To talk about', MARKER);
      device.broken = new Set(['share', 'print']);
      await app.tap('Preview');
      await app.tap('Share PDF');
      await app.tap('Print');
      device.broken.clear();
      await app.exportBackup(MARKER);
      await app.pickFile(`{"schemaVersion": 1, ${MARKER}`);
      await app.see(/damaged/);
      await app.setPin('2580');

      const events = queued();
      expect(events).toEqual(
        expect.arrayContaining([
          { type: 'error', code: 'save' },
          { type: 'error', code: 'share' },
          { type: 'screen', name: 'ChainEditor' },
        ]),
      );
      expect(JSON.stringify(events)).not.toContain(MARKER);
      expect(logs).toEqual([]);
      expect(JSON.stringify(device.dump())).toContain(MARKER);

      await app.eraseAll();
      await app.tab('Reports');
      await app.expectValue('To talk about', '');
      expect(device.databaseBytes().includes(MARKER)).toBe(false);
      expect([device.files.size, device.secrets.size]).toEqual([0, 0]);
    },
  );

  appTest('opting out drops the queue and records nothing more', async (app) => {
    await app.firstRun();
    await app.tab('Settings');
    expect(queued().length).toBeGreaterThan(0);
    await app.tap('Opt out of analytics', 'switch');
    await app.tab('History');
    expect(queued()).toEqual([]);
    await app.relaunch();
    await app.tab('History');
    expect(queued()).toEqual([]);
  });

  appTest(
    'a crash shows a recovery screen, records a code alone and loses nothing',
    async (app) => {
      recordLogs();
      await app.firstRun();
      await app.type('Notes', MARKER);
      const rules = require('../../src/domain/history/historyRules');
      jest.spyOn(rules, 'historyRows').mockImplementation(() => {
        throw new Error(MARKER);
      });
      await app.tab('History');
      await app.see('Something went wrong');
      expect(queued()).toContainEqual({ type: 'error', code: 'crash' });
      expect(JSON.stringify(queued())).not.toContain(MARKER);

      // The screen that crashed would crash again, so the diary reopens on Today.
      await app.tap('Reopen the diary');
      await app.expectValue('Notes', MARKER);
    },
  );

  test('the telemetry queue is bounded', () => {
    const { telemetry } = require('../../src/services/telemetry/telemetryService');
    telemetry.setEnabled(true);
    for (let milliseconds = 0; milliseconds < 500; milliseconds++)
      telemetry.record({ type: 'timing', name: 'report', milliseconds });
    expect([queued().length, queued().at(-1).milliseconds]).toEqual([200, 499]);
  });
};
