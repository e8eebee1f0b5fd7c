import type { DiaryTables, Instant } from './diary';

export interface Backup extends DiaryTables {
  schemaVersion: 1;
  exportedAt: Instant;
  settings: { analyticsOptOut: boolean };
}

export interface ScryptCost {
  N: number;
  r: number;
  p: number;
}

/** Binary fields are base64. The ciphertext ends with the 16-byte GCM tag. */
export interface SealedBackup {
  schemaVersion: 1;
  kdf: ScryptCost & { name: 'scrypt'; salt: string };
  cipher: { name: 'AES-256-GCM'; nonce: string; ciphertext: string };
}

/** Called between slices of long work with the share done, 0–1. Awaiting it lets the screen paint. */
export type OnProgress = (share: number) => Promise<void>;
