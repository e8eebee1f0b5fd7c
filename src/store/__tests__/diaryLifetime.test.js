import { readdirSync, readFileSync } from 'node:fs';
import { angerDiary } from '../../../tests/support/diaries';
import { launchStores } from '../../../tests/support/stores';

test('a store starts afresh with each diary, and work for the old one sets nothing', async () => {
  const app = await launchStores(angerDiary({ 0: 3 }));
  const useProbe = require('../diaryLifetime').createDiaryStore((set, _get, { items }) => ({
    itemCount: items.length,
    result: null,
    finish: (result) => set({ result }),
  }));
  const { finish } = useProbe.getState();
  finish('in time');
  expect(useProbe.getState()).toMatchObject({ itemCount: 1, result: 'in time' });

  await app.erase.eraseEverything();
  finish('too late');
  expect(useProbe.getState()).toMatchObject({ itemCount: 39, result: null });
});

test('only the stores that belong to the device outlive a diary', () => {
  const lasting = readdirSync('src/store').filter(
    (file) =>
      /Store\.ts$/.test(file) && /\bcreate[<(]/.test(readFileSync(`src/store/${file}`, 'utf8')),
  );
  const ofTheDevice = /^(clock|crisis|lock|recovery|startup|storage)Store/;
  expect(lasting.filter((file) => !ofTheDevice.test(file))).toEqual([]);
  expect(lasting).toContain('lockStore.ts');
});

test('a failure of work begun before an erase is not shown after it', async () => {
  const app = await launchStores();
  let fail;
  const work = require('../attempt').attemptOrNotify(
    'save',
    () => new Promise((_, reject) => (fail = reject)),
  );
  await app.erase.eraseEverything();
  fail(new Error('Too late'));
  await work;
  expect(app.notice.notice).toBeNull();
});
