import type { Moment } from '../../domain/lock/lockRules';
import type { Instant } from '../../types/diary';

export function currentInstant(): Instant {
  return new Date().toISOString();
}

export function currentMoment(): Moment {
  return { wall: Date.now(), steady: performance.now() };
}
