import { concatBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { damagedAt, wrongPassphrase } from '../../domain/backup/backupRefusals';
import type { SealedBackup } from '../../types/backup';
import { deriveKey, newSalt } from './keyDerivation';

const COST = { N: 2 ** 15, r: 8, p: 1 };
const NONCE_BYTES = 12;

type OnShare = (share: number) => void;

async function keyFor(passphrase: string, kdf: SealedBackup['kdf'], onShare: OnShare) {
  return AESEncryptionKey.import(await deriveKey(passphrase, kdf.salt, kdf, onShare));
}

// Only bytes cross to expo-crypto: its base64 options behave differently on each platform.
export async function sealBackup(
  plain: Uint8Array,
  passphrase: string,
  onShare: OnShare,
): Promise<SealedBackup> {
  const kdf = { name: 'scrypt', ...COST, salt: await newSalt() } as const;
  const key = await keyFor(passphrase, kdf, onShare);
  const sealed = await aesEncryptAsync(plain, key, { nonce: { length: NONCE_BYTES } });
  const combined = await sealed.combined();
  const nonce = base64.encode(combined.subarray(0, NONCE_BYTES));
  const ciphertext = base64.encode(combined.subarray(NONCE_BYTES));
  return { schemaVersion: 2, kdf, cipher: { name: 'AES-256-GCM', nonce, ciphertext } };
}

function sealedDataOf({ nonce, ciphertext }: SealedBackup['cipher']) {
  try {
    return AESSealedData.fromCombined(concatBytes(base64.decode(nonce), base64.decode(ciphertext)));
  } catch {
    throw damagedAt(['cipher', 'ciphertext'], 'is cut short or is not base64');
  }
}

export async function unsealBackup(
  { kdf, cipher }: SealedBackup,
  passphrase: string,
  onShare: OnShare,
): Promise<Uint8Array> {
  const sealed = sealedDataOf(cipher);
  const key = await keyFor(passphrase, kdf, onShare);
  // GCM cannot tell a wrong key from an altered file.
  return aesDecryptAsync(sealed, key).catch(() => Promise.reject(wrongPassphrase()));
}
