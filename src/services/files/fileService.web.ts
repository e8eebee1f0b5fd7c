import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '../../types/files';

let downloadUrl: string | null = null;

export async function sweepExports(): Promise<void> {
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
  downloadUrl = null;
}

export async function shareBackupFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  await sweepExports();
  downloadUrl = URL.createObjectURL(new Blob([bytes], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: downloadUrl, download: name }).click();
}

export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0];
  if (!asset?.file) return null;
  const { file, uri } = asset;
  return {
    size: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  };
}
