const sample = require('../../../tests/fixtures/four-weeks.json');
const { angerDiary, dayAt, lastDays, TODAY } = require('../../../tests/support/diaries');
const { device } = require('../../../tests/support/fakeDevice');
const { freezeDate, launchStores } = require('../../../tests/support/stores');

const everyDay = (count, last) =>
  angerDiary(Object.fromEntries(lastDays(count, last).map((offset) => [offset, 2])));

let app;
beforeEach(() => freezeDate('2027-01-06T17:00:00Z'));
afterEach(() => jest.useRealTimers());

async function shown() {
  await app.report.refresh();
  const { report, looseEnds } = app.report.reading;
  return { dates: [report.current.start, report.current.end], report, looseEnds };
}

async function leaveUnsaved(store, key, changes) {
  await app[store].load(key);
  app[store].edit(key, (form) => ({ ...form, ...changes }));
}

test('a free user gets this week by every route, whatever preset is stored', async () => {
  app = await launchStores(everyDay(40));
  const thisWeek = [dayAt(-2), TODAY];
  for (const route of [
    () => app.report.choosePreset('30'),
    () => app.report.chooseWeekday(4),
    () => app.prep.choose({ reportPreset: '30' }),
    () => app.prep.choose({ reportPreset: 'custom' }),
    () => app.report.editCustom({ start: dayAt(-30) }),
  ]) {
    route();
    expect((await shown()).dates).toEqual(thisWeek);
  }
  expect(app.pro.prompt).toBe('reports');
});

test('the session day is asked once, and on that day today joins when it has a card', async () => {
  app = await launchStores(everyDay(10, -1), { pro: true });
  app.report.choosePreset('session');
  expect(app.report.isAskingWeekday).toBe(true);
  app.report.chooseWeekday(3);
  app.report.choosePreset('14');
  app.report.choosePreset('session');
  expect(app.report.isAskingWeekday).toBe(false);

  await leaveUnsaved('card', TODAY, { note: 'Before the session' });
  expect(await shown()).toMatchObject({
    dates: [dayAt(-7), dayAt(-1)],
    looseEnds: { unsavedDays: [TODAY], missingDays: [] },
  });
  await app.card.save(TODAY, 'draft');
  expect(await shown()).toMatchObject({
    dates: [dayAt(-7), TODAY],
    looseEnds: { unsavedDays: [], draftDays: [TODAY] },
  });
});

test('chains stay on for the same dates, and are off for new ones or after a launch', async () => {
  app = await launchStores(sample, { pro: true });
  async function areOnAfter(change) {
    await shown();
    app.report.includeChains(true);
    await change();
    await shown();
    return app.report.chainsOnFor !== null;
  }
  expect(await areOnAfter(() => app.report.refresh())).toBe(true);
  expect(await areOnAfter(() => app.report.choosePreset('14'))).toBe(false);
  expect(
    await areOnAfter(() => {
      jest.setSystemTime(new Date('2027-01-07T17:00:00Z'));
      app.clock.tick();
    }),
  ).toBe(false);
  expect(await areOnAfter(async () => (app = await launchStores()))).toBe(false);
});

test('unsaved and draft chains are named when they bear on the period', async () => {
  app = await launchStores(sample, { pro: true });
  app.report.choosePreset('14');
  const { report, looseEnds } = await shown();
  const titles = (chains) => chains.map((chain) => chain.title).sort();
  expect(titles(looseEnds.draftChains)).toEqual([expect.stringMatching(/^Skipped group/)]);

  await leaveUnsaved('chain', report.chains[0].id, { title: 'Moved out', date: dayAt(-60) });
  await leaveUnsaved('chain', crypto.randomUUID(), { title: 'New' });
  await leaveUnsaved('chain', crypto.randomUUID(), { title: 'Long ago', date: dayAt(-60) });
  expect(titles((await shown()).looseEnds.unsavedChains)).toEqual(['Moved out', 'New']);
});

test('an unsaved day is named if the earlier days would show it', async () => {
  app = await launchStores(everyDay(14));
  for (const offset of [-8, -7]) await leaveUnsaved('card', dayAt(offset), { note: 'Unsaved' });
  expect((await shown()).looseEnds.unsavedDays).toEqual([dayAt(-7)]);
});

test('days before the first card are not offered as missing', async () => {
  app = await launchStores(angerDiary({ '-2': 1, 0: 1 }), { pro: true });
  app.report.choosePreset('30');
  const { report, looseEnds } = await shown();
  expect(report.current.text).toBe('2 logged, 28 missing (27 before the first card)');
  expect(looseEnds.missingDays).toEqual([dayAt(-1)]);
});

test('a failed read takes the old report away, and Retry brings the new one', async () => {
  app = await launchStores(everyDay(3));
  await shown();
  device.failSql(/FROM entries/);
  await app.report.refresh();
  expect(app.report).toMatchObject({ reading: null, readFailure: expect.any(String) });
  expect((await shown()).report.current.logged).toBe(3);
  expect(app.report.readFailure).toBeNull();
});

test('a failed read is not left standing under dates that cannot be read', async () => {
  app = await launchStores(everyDay(3), { pro: true });
  app.report.choosePreset('custom');
  await shown();
  device.failSql(/FROM entries/);
  await app.report.refresh();
  app.report.editCustom({ start: '2027-01' });
  expect(app.report.readFailure).toBeNull();
});
