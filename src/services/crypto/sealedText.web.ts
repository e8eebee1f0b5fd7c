import { base64 } from '@scure/base';
import type { AESSealedData } from 'expo-crypto';

/** expo-crypto's web encoder adds one character at a time, which takes 32 bytes of memory for each. */
export async function sealedText(sealed: AESSealedData): Promise<string> {
  return base64.encode(await sealed.combined());
}
