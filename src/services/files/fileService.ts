import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { PickedFile } from '../../types/files';

const EXPORTS_FOLDER = 'exports';
/** Ours and expo-print's. */
const CACHE_FOLDERS = [EXPORTS_FOLDER, 'Print'];

/** A free place in the cache for a file that is about to leave the app. */
export function exportSlot(name: string): File {
  const folder = new Directory(Paths.cache, EXPORTS_FOLDER);
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  if (file.exists) file.delete();
  return file;
}

export async function shareBackupFile(name: string, bytes: Uint8Array): Promise<void> {
  const file = exportSlot(name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Null when the user cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  // Any type: Android greys out valid files under a JSON filter. No copy to the cache: Android would
  // copy a huge file before its size is known, and iOS would leave its own first copy behind.
  const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    size: asset.size ?? file.size,
    read: () => file.bytes(),
    // iOS always hands over a copy. Android hands over the user's own file.
    release: () => Platform.OS === 'ios' && file.delete(),
  };
}

/** For launch and erase, not straight after sharing: Android mail apps read the file late. */
export async function sweepExports(): Promise<void> {
  for (const name of CACHE_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
