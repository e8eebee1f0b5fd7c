import { makeBackup, makeItem, TODAY } from '../../../tests/support/diaries';
import { device } from '../../../tests/support/fakeDevice';
import { freezeDate, launchStores } from '../../../tests/support/stores';

let app;
beforeEach(() => freezeDate(`${TODAY}T12:00:00`));

const CUSTOM = { isCustom: true };
const THREE_CUSTOM = { Envy: CUSTOM, Pride: CUSTOM, Dread: CUSTOM };

async function launchWith(emotions) {
  const items = Object.entries(emotions).map(([label, fields], sortOrder) =>
    makeItem({ label, sortOrder, ...fields }),
  );
  app = await launchStores(makeBackup({ items }));
}

const item = (label) => app.item.items.find((one) => one.label === label);
const onCard = () =>
  device
    .query('SELECT label FROM items WHERE NOT archived ORDER BY sort_order')
    .map((row) => row.label);

function submit(label, how) {
  app.item.editNaming({ label });
  return app.item.submitNaming(how);
}

function edit(from, to, how) {
  app.item.startRenaming(item(from));
  return submit(to, how);
}

async function buyPro() {
  // The prompt first asks the store for its price.
  while (app.pro.isBusy) await new Promise(setImmediate);
  await app.pro.buy();
  await app.idle();
}

test('Replace puts a new item in the old one’s place, even at the free limit', async () => {
  await launchWith(THREE_CUSTOM);
  await edit('Pride', ' pride ', 'replace');
  expect(app.item.naming.problem).toBe('Enter the name of what takes the place of “Pride”.');
  await submit('envy', 'replace');
  expect(app.item.naming.problem).toBe('Another emotion is already named “Envy”.');
  await submit('Hope', 'replace');

  app = await launchStores();
  expect(onCard()).toEqual(['Envy', 'Hope', 'Dread']);
  expect(item('Pride')).toMatchObject({ archived: true, archivedOn: TODAY });
  expect(item('Hope')).toMatchObject({ replacesItemId: item('Pride').id, archivedOn: null });
});

test('Rename keeps the item, and a starter stays a starter', async () => {
  await launchWith({ Anger: {} });
  const before = item('Anger');
  await edit('Anger', ' Irritation ', 'rename');
  expect(app.item.items).toEqual([{ ...before, label: 'Irritation' }]);
});

test('Unarchive at the free limit offers Pro, and goes ahead once it is bought', async () => {
  await launchWith({ ...THREE_CUSTOM, Hope: { ...CUSTOM, archived: true, archivedOn: TODAY } });
  await app.item.unarchive(item('Hope'));
  expect(app.pro.prompt).toBe('items');
  expect(onCard()).not.toContain('Hope');
  await buyPro();
  expect(onCard()).toContain('Hope');
  expect(item('Hope').archivedOn).toBeNull();
});

test('two quick Unarchives cannot share the last free place', async () => {
  const away = { ...CUSTOM, archived: true };
  await launchWith({ Envy: CUSTOM, Pride: CUSTOM, Dread: away, Hope: away });
  await Promise.all([app.item.unarchive(item('Dread')), app.item.unarchive(item('Hope'))]);
  expect(onCard()).toEqual(['Envy', 'Pride', 'Dread']);
  expect(app.notice.notice.text).toMatch(/^“Hope” was not unarchived\. The free app holds 3/);
});

test('a replaced starter comes back only if there is room for what replaced it', async () => {
  await launchWith({ Anger: {}, ...THREE_CUSTOM });
  await edit('Anger', 'Rage', 'replace');
  await edit('Rage', 'Fury', 'replace');
  await app.item.unarchive(item('Anger'));
  expect(onCard()).not.toContain('Anger');

  await app.item.archive(item('Dread'));
  await app.item.unarchive(item('Anger'));
  expect(item('Anger')).toMatchObject({ archived: false, archivedOn: null, isCustom: false });
  expect(item('Rage').replacesItemId).toBeNull();
  expect(item('Fury')).toMatchObject({ isCustom: true, replacesItemId: item('Rage').id });
});

test('Unarchive into a name clash names the item, and the error goes with the clash', async () => {
  await launchWith({ 'Low  mood': { archived: true }, 'low mood': {} });
  await app.item.unarchive(item('Low  mood'));
  expect(onCard()).toEqual(['low mood']);
  expect(app.notice.notice).toMatchObject({
    tone: 'problem',
    text: expect.stringMatching(/^“Low {2}mood” was not unarchived\. Another emotion/),
  });
  await edit('low mood', 'Flat', 'rename');
  expect(app.notice.notice.tone).toBe('done');
  await app.item.unarchive(item('Low  mood'));
  expect(onCard()).toEqual(['Low  mood', 'Flat']);
});

test('Undo puts back an item past the free limit, and one with a lookalike', async () => {
  await launchWith({ ...THREE_CUSTOM, 'Envy\u200B': CUSTOM });
  const before = device.dump();
  await app.item.archive(item('Envy'));
  expect(item('Envy')).toMatchObject({ archived: true, archivedOn: TODAY });
  expect(app.notice.notice.text).toBe('“Envy” was archived.');
  await app.notice.notice.undo();
  expect(device.dump()).toEqual(before);
});

test('a change that cannot be stored names its item and changes nothing', async () => {
  await launchWith({ Anger: {}, Fear: {} });
  device.failSql(/^COMMIT/);
  await app.item.archive(item('Fear'));
  expect(app.notice.notice.text).toMatch(/^“Fear” was not archived\./);
  await app.item.move(item('Fear'), 'up');
  expect(app.notice.notice).toBeNull();
  expect(onCard()).toEqual(['Fear', 'Anger']);
});

test('labels that format 1 allowed still export and restore', async () => {
  await launchWith({ '\u200B': {}, 'Low mood': {}, 'Low  mood': {} });
  const file = await app.exported();
  await edit('\u200B', 'Numb', 'rename');
  await app.restore(file);
  expect(onCard()).toEqual(['\u200B', 'Low mood', 'Low  mood']);
});

test('a diary of 1,000 items takes no more, by Add or by Replace', async () => {
  await launchWith(Object.fromEntries(Array.from({ length: 1000 }, (_, n) => [`E${n}`, {}])));
  app.item.startAdding('amount');
  expect(app.item.naming).toBeNull();
  expect(app.notice.notice.text).toMatch(/up to 1,000 items/);
  await edit('E0', 'New', 'replace');
  expect(app.item.naming.problem).toMatch(/up to 1,000 items/);
  await submit('New', 'rename');
  expect(onCard()[0]).toBe('New');
});
