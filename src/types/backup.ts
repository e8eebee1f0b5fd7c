import type { DiaryTables, Instant } from './diary';
import type { SessionPrep } from './preferences';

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

/** Called between slices of long work with the share done, 0–1. Awaiting it lets the screen paint. */
export type OnProgress = (share: number) => Promise<void>;
