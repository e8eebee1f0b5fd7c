import type { AESSealedData } from 'expo-crypto';

/** The nonce, ciphertext and tag in base64. Done in JavaScript, ten years would block for seconds. */
export function sealedText(sealed: AESSealedData): Promise<string> {
  return sealed.combined('base64');
}
