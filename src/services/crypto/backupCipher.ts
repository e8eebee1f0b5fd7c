import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { damaged, wrongPassphrase } from '../../domain/backup/backupRefusals';
import { BACKUP_FORMAT, type SealedBackup } from '../../types/backup';
import { deriveKey, newSalt } from './keyDerivation';
import { sealedText } from './sealedText';

const COST = { N: 2 ** 15, r: 8, p: 1 };
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

type OnShare = (share: number) => void;

const base64Length = (bytes: number) => 4 * Math.ceil(bytes / 3);

/** The nonce fills whole base64 groups, so the text can be cut straight after it. */
function envelopeOf(salt: string, sealed: string): SealedBackup {
  const cut = base64Length(NONCE_BYTES);
  return {
    schemaVersion: BACKUP_FORMAT,
    kdf: { name: 'scrypt', ...COST, salt },
    cipher: { name: 'AES-256-GCM', nonce: sealed.slice(0, cut), ciphertext: sealed.slice(cut) },
  };
}

async function keyFor(
  passphrase: string,
  kdf: Omit<SealedBackup['kdf'], 'name'>,
  onShare: OnShare,
) {
  return AESEncryptionKey.import(await deriveKey(passphrase, kdf.salt, kdf, onShare));
}

/** `checkSize` is told the size of the file to come, before any of the slow work. */
export async function sealBackup(
  plain: Uint8Array,
  passphrase: string,
  checkSize: (bytes: number) => void,
  onShare: OnShare,
): Promise<SealedBackup> {
  const salt = await newSalt();
  const frame = JSON.stringify(envelopeOf(salt, '')).length;
  checkSize(frame + base64Length(NONCE_BYTES + plain.length + TAG_BYTES));

  const key = await keyFor(passphrase, { ...COST, salt }, onShare);
  const sealed = await aesEncryptAsync(plain, key, { nonce: { length: NONCE_BYTES } });
  return envelopeOf(salt, await sealedText(sealed));
}

// Not fromCombined, which takes no base64 on Android.
function sealedDataOf({ nonce, ciphertext }: SealedBackup['cipher']) {
  try {
    return AESSealedData.fromParts(nonce, ciphertext, TAG_BYTES);
  } catch {
    throw damaged('its encrypted part is cut short or was changed');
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
