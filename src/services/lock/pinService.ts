import { base64 } from '@scure/base';
import type { PinRecord } from '../../types/preferences';
import { deriveKey, newSalt } from '../crypto/keyDerivation';
import { deleteSecret, readSecret, writeSecret } from '../device/secretStorage';

const RECORD_KEY = 'diary-pin';
// About 0.7 s without a JIT. Stored hashes depend on it, so changing it needs a migration.
const COST = { N: 2 ** 12, r: 8, p: 1 };

async function hashPin(pin: string, salt: string): Promise<string> {
  return base64.encode(await deriveKey(pin, salt, COST));
}

export async function newPinRecord(pin: string): Promise<PinRecord> {
  const pinSalt = await newSalt();
  return { pinHash: await hashPin(pin, pinSalt), pinSalt, failedAttempts: 0, lockUntil: null };
}

export async function matchesPin(pin: string, record: PinRecord): Promise<boolean> {
  return (await hashPin(pin, record.pinSalt)) === record.pinHash;
}

/** Android answers null after losing its key, so an absent record is a failure, not "no PIN". */
export async function readPinRecord(): Promise<PinRecord> {
  const stored = await readSecret(RECORD_KEY);
  if (stored === null) throw new Error('The PIN record is absent');
  return JSON.parse(stored);
}

export async function hasPinRecord(): Promise<boolean> {
  return (await readSecret(RECORD_KEY)) !== null;
}

export function writePinRecord(record: PinRecord): Promise<void> {
  return writeSecret(RECORD_KEY, JSON.stringify(record));
}

export function deletePinRecord(): Promise<void> {
  return deleteSecret(RECORD_KEY);
}
