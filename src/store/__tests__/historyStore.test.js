import personal from '../../../tests/fixtures/personal-card.json';
import { angerDiary, dayAt, lastDays, TODAY } from '../../../tests/support/diaries';
import { device } from '../../../tests/support/fakeDevice';
import { freezeDate, launchStores } from '../../../tests/support/stores';

beforeEach(() => freezeDate(`${TODAY}T12:00:00`));

const everyDay = (count) => angerDiary(Object.fromEntries(lastDays(count).map((day) => [day, 2])));

test('a row names its behaviors acted on as recorded, and one behind Pro holds nothing', async () => {
  const app = await launchStores(personal);
  app.item.startRenaming(app.item.items.find((one) => one.kind === 'target'));
  app.item.editNaming({ label: 'Cutting' });
  await app.item.submitNaming('rename');
  await app.history.refresh();
  const day = (date) => app.history.listing.days.find((one) => one.date === date);
  expect(day('2027-01-02').actedOn).toEqual(['Self-harm', 'Drinking', 'Binge eating']);
  expect(day('2027-01-02').noteExcerpt).toMatch(/which helped a little…$/);
  expect(day('2027-01-05').actedOn).toEqual([]);
  expect(day(dayAt(-13)).status).toBe('complete');
  expect(day(dayAt(-14))).toEqual({ date: dayAt(-14), status: 'behindPro' });
});

test('the list starts at the chosen month, pages back, and keeps its length on return', async () => {
  const app = await launchStores(everyDay(200), { pro: true });
  const span = () => [0, -1].map((index) => app.history.listing.days.at(index).date);
  await app.history.chooseMonth('2026-11-01');
  expect(span()).toEqual(['2026-11-30', '2026-10-02']);
  expect(app.history.listing.nextCardDay).toBe('2026-12-01');
  await app.history.readOlder();
  await app.history.refresh();
  expect(span()).toEqual(['2026-11-30', '2026-09-02']);
  await app.history.chooseMonth('2027-01-01');
  expect(app.history.chosenMonth).toBeNull();
  expect(span()).toEqual([TODAY, '2026-12-02']);
});

test('a card dated tomorrow is listed when tomorrow is in the next month', async () => {
  freezeDate('2026-12-31T12:00:00');
  const app = await launchStores(angerDiary({ '-5': 1 }));
  await app.history.refresh();
  expect(app.history.listing.days).toMatchObject([{ date: '2027-01-01' }]);
});

test('History and a day’s chains are read by index, with no scan of a growing table', async () => {
  const app = await launchStores(everyDay(3));
  device.statements.length = 0;
  await app.history.refresh();
  await app.chainList.refresh(TODAY);
  const steps = device.statements.flatMap((source) => device.query(`EXPLAIN QUERY PLAN ${source}`));
  const plan = steps.map((step) => step.detail).join('\n');
  expect(plan).toMatch(/SEARCH entries[^]*SEARCH chains/);
  expect(plan).not.toMatch(/SCAN (day_cards|entries|chains)/);
});

test('a failed read is a failure until it is tried again', async () => {
  const app = await launchStores(everyDay(3));
  device.failSql(/FROM day_cards/);
  await app.history.refresh();
  await app.history.readOlder();
  expect(app.history).toMatchObject({ listing: null, failure: expect.any(String) });
  await app.history.refresh();
  expect(app.history).toMatchObject({ listing: { days: { length: 3 } }, failure: null });
});
