import type { Chain, Day, DayCard, DiaryTables, Instant } from './diary';
import type { SessionPrep } from './preferences';

/** Exports write this format, and every earlier one is read. */
export const BACKUP_FORMAT = 2;

export interface Backup extends DiaryTables {
  schemaVersion: 1 | 2;
  exportedAt: Instant;
  settings: SessionPrep & { analyticsOptOut: boolean };
}

export interface ScryptCost {
  N: number;
  r: number;
  p: number;
}

/** Binary fields are base64. The ciphertext ends with the 16-byte GCM tag. */
export interface SealedBackup {
  schemaVersion: 1 | 2;
  kdf: ScryptCost & { name: 'scrypt'; salt: string };
  cipher: { name: 'AES-256-GCM'; nonce: string; ciphertext: string };
}

/** When each card and chain was last saved. */
export interface SaveTimes {
  dayCards: Pick<DayCard, 'date' | 'updatedAt'>[];
  chains: Pick<Chain, 'id' | 'updatedAt'>[];
}

/** A backup that has passed every check and waits for the user's word. */
export interface RestoreOffer {
  backup: Backup;
  madeOn: Day;
  /** What this device would lose, a line each. Null when its diary cannot be read. */
  losses: string[] | null;
}

/** Why a database cannot be used, when trying again will not help. */
export type StorageFaultKind = 'damaged' | 'newer';

/** Called between slices of long work with the share done, 0–1. Awaiting it lets the screen paint. */
export type OnProgress = (share: number) => Promise<void>;
