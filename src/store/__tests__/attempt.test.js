import { attempt, attemptOrNotify } from '../attempt';
import { announce, useNoticeStore } from '../noticeStore';

const bug = new TypeError('Cannot read "a private note"');
const failing = () => Promise.reject(bug);
const working = async () => {};
const shown = () => useNoticeStore.getState().notice?.text ?? null;

afterEach(() => {
  global.__DEV__ = false;
  jest.restoreAllMocks();
});

test.each([
  ['development', true, [['read failed:', bug]]],
  ['release', false, []],
])(
  'a %s build logs what it should of an error, and the user sees none of it',
  async (_, isDev, logged) => {
    global.__DEV__ = isDev;
    const log = jest.spyOn(console, 'error').mockImplementation(() => {});
    expect(await attempt('read', failing)).toBe(
      'The diary could not be read just now. Nothing was changed.',
    );
    expect(log.mock.calls).toEqual(logged);
  },
);

test('a problem goes when the same work succeeds, or a newer result comes', async () => {
  await attemptOrNotify('save', failing);
  await attempt('read', working);
  expect(shown()).toMatch(/^Could not save/);
  await attempt('save', working);
  expect(shown()).toBeNull();

  await attemptOrNotify('save', failing);
  announce('Done.');
  await attempt('save', working);
  expect(shown()).toBe('Done.');
});
