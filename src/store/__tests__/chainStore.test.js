import { chainDiary } from '../../../tests/support/chainDiaries';
import { dayAt, TODAY } from '../../../tests/support/diaries';
import { device } from '../../../tests/support/fakeDevice';
import { freezeDate, launchStores } from '../../../tests/support/stores';

let app, chains;
beforeEach(() => freezeDate(`${TODAY}T12:00:00`));

/** Resolves to the id of the diary's chain, open in the editor. */
async function launchWith(fields) {
  const diary = chainDiary(fields);
  app = await launchStores(diary);
  chains = require('../chainStore');
  await app.chain.load(diary.chains[0].id);
  return diary.chains[0].id;
}

async function listed(scope) {
  await app.chainList.refresh(scope);
  return app.chainList.lists[scope];
}

test('a chain started from a day stores nothing until something is entered', async () => {
  await launchWith();
  const start = { date: dayAt(-2), targetItemId: app.item.items[0].id };
  const before = device.dump();
  const id = chains.startChain(start);
  await app.chain.load(id);
  expect(app.chain.open[id]).toMatchObject({ form: start, isDirty: false });
  expect(await listed(start.date)).toEqual([]);
  expect(device.dump()).toEqual(before);

  chains.changeChain(id, { title: 'Monday' });
  await app.idle();
  device.killApp();
  app = await launchStores();
  expect(await listed(start.date)).toMatchObject([
    { id, targetLabelSnapshot: 'Drinking', status: null, hasUnsaved: true },
  ]);
  await app.chain.load(id);
  await app.chain.save(id, 'draft');
  expect(await listed(start.date)).toMatchObject([
    { ...start, title: 'Monday', status: 'draft', hasUnsaved: false },
  ]);
});

test('a saved chain is listed under its saved day until a new one is saved', async () => {
  const id = await launchWith();
  chains.changeChain(id, { date: dayAt(-1) });
  expect(await listed(TODAY)).toMatchObject([{ id, status: 'complete', hasUnsaved: true }]);
  expect(await listed(dayAt(-1))).toEqual([]);
});

test('the order of a form’s keys is no change, and each of its parts is one', async () => {
  const id = await launchWith({ links: 2 });
  const { baseline } = app.chain.open[id];
  const reversed = (object) => Object.fromEntries(Object.entries(object).reverse());
  const isDirtyWith = (changes) => {
    app.chain.edit(id, () => reversed({ ...baseline, ...changes }));
    return app.chain.open[id].isDirty;
  };
  const { id: _, links, ...parts } = baseline;
  for (const name of Object.keys(parts)) expect(isDirtyWith({ [name]: 'x' })).toBe(true);
  for (const changed of [[...links].reverse(), [links[0]], [links[0], { ...links[1], text: '' }]])
    expect(isDirtyWith({ links: changed })).toBe(true);
  expect(isDirtyWith({ links: links.map(reversed) })).toBe(false);
});

test('a text past its limit blocks the save by name, and links stop at 200', async () => {
  const id = await launchWith({ links: 199 });
  for (const [changes, message] of [
    [
      { consequences: 'x'.repeat(10_002) },
      '“Consequences” is 2 characters over the limit of 10,000.',
    ],
    [{ title: 'x'.repeat(201) }, '“Title” is 1 character over the limit of 200.'],
  ]) {
    chains.changeChain(id, changes);
    await app.chain.save(id, 'draft');
    expect(app.chain.open[id].failure.message).toBe(message);
  }
  expect(device.query('SELECT status FROM chains')).toEqual([{ status: 'complete' }]);
  chains.addLink(id);
  chains.addLink(id);
  expect(app.chain.open[id].form.links).toHaveLength(200);
});

test('a chain from format 1 that is past every limit is edited, saved and restored', async () => {
  const long = { title: 't'.repeat(300), vulnerabilities: 'v'.repeat(50_000) };
  const id = await launchWith({ ...long, links: 250 });
  const edited = { title: `${long.title}!`, vulnerabilities: `${long.vulnerabilities} and more` };
  chains.changeChain(id, edited);
  await app.chain.save(id, 'draft');
  const file = await app.exported();
  await app.chain.remove(id);
  await app.restore(file);
  await app.chain.load(id);
  expect(app.chain.open[id].stored).toMatchObject({ ...edited, links: { length: 250 } });
});
