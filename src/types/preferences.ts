import type { Instant } from './diary';

export type LockMode = 'none' | 'pin' | 'pinBiometric';

export interface Preferences {
  lockMode: LockMode;
  proUnlocked: boolean;
  analyticsOptOut: boolean;
  disclaimerAcceptedAt: Instant | null;
}

/** Lives in the secure store, never in the database or a backup. */
export interface PinRecord {
  pinHash: string;
  pinSalt: string;
  failedAttempts: number;
  lockUntil: Instant | null;
}
