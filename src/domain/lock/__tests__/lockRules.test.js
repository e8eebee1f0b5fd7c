import { waitAfter, waitLeft, wasAwayTooLong } from '../lockRules';

test('the wait starts at the 5th wrong PIN and doubles', () => {
  expect([4, 5, 6, 7].map(waitAfter)).toEqual([0, 30_000, 60_000, 120_000]);
});

test('a clock set back a year does not mean a year of waiting', () => {
  const record = { failedAttempts: 5, lockUntil: '2027-01-06T12:00:30.000Z' };
  expect(waitLeft(record, Date.parse('2027-01-06T12:00:10Z'))).toBe(20_000);
  expect(waitLeft(record, Date.parse('2026-01-06T12:00:00Z'))).toBe(30_000);
});

test.each([
  [60_000, 60_000, false],
  [60_001, 5, true],
  [5, 60_001, true],
  [-5, 5, true],
])('away %i ms by the wall clock and %i by the steady one locks: %s', (wall, steady, locks) => {
  expect(wasAwayTooLong({ wall: 0, steady: 0 }, { wall, steady })).toBe(locks);
});
