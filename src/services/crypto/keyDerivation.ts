import { scryptAsync } from '@noble/hashes/scrypt.js';
import { base64 } from '@scure/base';
import { getRandomBytesAsync } from 'expo-crypto';
import type { ScryptCost } from '../../types/backup';

const SALT_BYTES = 16;
const KEY_BYTES = 32;

/** In base64. The synchronous getRandomBytes may fall back to Math.random. */
export async function newSalt(): Promise<string> {
  return base64.encode(await getRandomBytesAsync(SALT_BYTES));
}

/** Normalised first, because keyboards compose the same letter in different ways. */
export function deriveKey(
  secret: string,
  salt: string,
  { N, r, p }: ScryptCost,
  onProgress?: (share: number) => void,
): Promise<Uint8Array> {
  const options = { N, r, p, dkLen: KEY_BYTES, asyncTick: 50, onProgress };
  return scryptAsync(secret.normalize('NFKC'), base64.decode(salt), options);
}
