import { PIN_MAX, PIN_MIN } from '../../lib/limits';
import type { PinRecord } from '../../types/preferences';

const AWAY_LIMIT_MS = 60_000;
const FREE_ATTEMPTS = 5;
const FIRST_WAIT_MS = 30_000;

/** The wall clock can be changed; the steady one cannot, but may pause while the phone sleeps. */
export interface Moment {
  wall: number;
  steady: number;
}

export function isValidPin(pin: string): boolean {
  return /^\d+$/.test(pin) && pin.length >= PIN_MIN && pin.length <= PIN_MAX;
}

export function waitAfter(failedAttempts: number): number {
  return failedAttempts < FREE_ATTEMPTS ? 0 : FIRST_WAIT_MS * 2 ** (failedAttempts - FREE_ATTEMPTS);
}

export function withFailure(record: PinRecord, wall: number): PinRecord {
  const failedAttempts = record.failedAttempts + 1;
  const wait = waitAfter(failedAttempts);
  const lockUntil = wait > 0 ? new Date(wall + wait).toISOString() : null;
  return { ...record, failedAttempts, lockUntil };
}

export function withoutFailures(record: PinRecord): PinRecord {
  return { ...record, failedAttempts: 0, lockUntil: null };
}

/** Capped at the full wait, so a clock that was set back cannot shut the owner out for longer. */
export function waitLeft({ lockUntil, failedAttempts }: PinRecord, wall: number): number {
  if (lockUntil === null) return 0;
  return Math.max(0, Math.min(Date.parse(lockUntil) - wall, waitAfter(failedAttempts)));
}

/** In milliseconds, by whichever clock ran further. */
export function timeAway(left: Moment, back: Moment): number {
  return Math.max(back.wall - left.wall, back.steady - left.steady);
}

/** A wall clock that went backwards locks the diary too. */
export function wasAwayTooLong(left: Moment, back: Moment): boolean {
  return back.wall < left.wall || timeAway(left, back) > AWAY_LIMIT_MS;
}
