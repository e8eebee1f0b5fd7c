const { angerDiary } = require('../../../tests/support/diaries');
const { device } = require('../../../tests/support/fakeDevice');
const { freezeDate, launchStores } = require('../../../tests/support/stores');

const PREP = {
  toTalkAbout: 'Saturday',
  reportName: 'J.R.',
  includeNotes: false,
  sessionWeekday: 4,
};

let app;
beforeEach(async () => {
  freezeDate('2027-01-06T17:00:00Z');
  app = await launchStores(angerDiary({ 0: 2 }), { pro: true });
});
afterEach(() => jest.useRealTimers());

async function settled() {
  await app.idle();
  await new Promise(setImmediate);
}

async function prepare() {
  app.prep.write('toTalkAbout', PREP.toTalkAbout);
  app.prep.write('reportName', PREP.reportName);
  app.prep.choose({ includeNotes: false });
  app.report.chooseWeekday(4);
  await settled();
}

async function restart() {
  await settled();
  device.killApp();
  app = await launchStores();
}

test('the prep holds over a restart', async () => {
  await prepare();
  await restart();
  expect(app.prep).toMatchObject({ ...PREP, reportPreset: 'session' });
});

test('an erase clears the prep, even one being typed, and its backup brings it back', async () => {
  await prepare();
  const backup = await app.exported();
  app.prep.write('toTalkAbout', 'Saturday night');
  await app.erase.eraseEverything();
  await settled();
  const blank = { toTalkAbout: '', reportName: '', sessionWeekday: null, reportPreset: 'week' };
  expect(app.prep).toMatchObject(blank);
  expect(JSON.stringify(device.dump())).not.toMatch(/Saturday|J\.R\./);

  await app.restore(backup);
  expect(app.prep).toMatchObject(PREP);
});

test('a restore never turns notes back on', async () => {
  const withNotes = await app.exported();
  await prepare();
  await app.restore(withNotes);
  expect(app.prep.includeNotes).toBe(false);
});

test('fast typing shows at once, and is stored whole in few writes', async () => {
  const topic = 'Whether to stay in the class';
  device.statements.length = 0;
  for (let length = 1; length <= topic.length; length++) {
    app.prep.write('toTalkAbout', topic.slice(0, length));
    expect(app.prep.toTalkAbout).toHaveLength(length);
    await Promise.resolve();
  }
  await settled();
  expect(device.statements.filter((sql) => sql === 'COMMIT').length).toBeLessThan(5);
  await restart();
  expect(app.prep.toTalkAbout).toBe(topic);
});

test.each([/^BEGIN/, /^COMMIT/])(
  'a write that fails at %s keeps the text for Retry',
  async (at) => {
    device.failSql(at);
    app.prep.write('toTalkAbout', 'Saturday');
    await settled();
    expect(app.prep).toMatchObject({ toTalkAbout: 'Saturday', failure: expect.any(String) });

    await app.prep.store();
    expect(app.prep.failure).toBeNull();
    await restart();
    expect(app.prep.toTalkAbout).toBe('Saturday');
  },
);

test.each([
  ['reportName', 60, '60'],
  ['toTalkAbout', 4000, '4,000'],
])(
  '%s stores %i characters, and a paste past that stays on screen to be trimmed',
  async (field, limit, said) => {
    const { prepTextProblem } = require('../prepStore');
    const longest = '🙂'.repeat(limit);
    expect(prepTextProblem(field, longest)).toBeNull();
    app.prep.write(field, `${longest}ab`);
    expect(app.prep.typed[field]).toBe(`${longest}ab`);
    expect(prepTextProblem(field, app.prep.typed[field])).toContain(
      `2 characters over the limit of ${said}. Only the first ${said} are saved`,
    );
    await restart();
    expect([app.prep[field], app.prep.typed[field]]).toEqual([longest, longest]);
  },
);

test('Undo puts a cleared topic back above what was typed since', async () => {
  app.prep.write('toTalkAbout', 'Saturday');
  app.prep.clearTopic();
  app.prep.write('toTalkAbout', 'The class');
  app.notice.notice.undo();
  await restart();
  expect(app.prep.toTalkAbout).toBe('Saturday\nThe class');
});

test('Undo puts back a topic that no longer fits, too', () => {
  const longest = 'a'.repeat(4000);
  app.prep.write('toTalkAbout', longest);
  app.prep.clearTopic();
  app.prep.write('toTalkAbout', 'The class');
  app.notice.notice.undo();
  expect(app.prep.typed.toTalkAbout).toBe(`${longest}\nThe class`);
});
