import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickedFile } from '../../types/backup';

const EXPORTS_FOLDER = 'exports';
/** Ours, expo-print's and expo-document-picker's. */
const CACHE_FOLDERS = [EXPORTS_FOLDER, 'Print', 'DocumentPicker'];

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

/** Null when the user cancels. Any type is allowed: Android greys out valid files under a JSON filter. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  return { size: copy.size, read: () => copy.bytes(), release: () => copy.delete() };
}

/** For launch and erase, not straight after sharing: Android mail apps read the file late. */
export async function sweepExports(): Promise<void> {
  for (const name of CACHE_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
