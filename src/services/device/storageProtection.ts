import { isRunningInExpoGo } from 'expo';
import { Directory, Paths } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { StorageRisk } from '../../types/storage';
import { iosPrivacy } from './iosPrivacy';

const SQLITE_FOLDER = 'SQLite';

export const RISK_IF_UNPROTECTED: StorageRisk = 'inBackups';

/** A diary that Expo Go already holds stays where it is, because the phone may clear a cache. */
function isKeptInCache(): boolean {
  return (
    Platform.OS === 'ios' &&
    isRunningInExpoGo() &&
    !new Directory(Paths.document, SQLITE_FOLDER).exists
  );
}

/** The cache is the one place that iCloud skips unasked. */
export function databaseFolder(): string {
  return isKeptInCache() ? new Directory(Paths.cache, SQLITE_FOLDER).uri : defaultDatabaseDirectory;
}

/** Keeps the database out of iCloud backups, as the manifest does on Android. Gives the risk left. */
export async function protectStorage(): Promise<StorageRisk | null> {
  if (isRunningInExpoGo()) return isKeptInCache() ? 'trial' : 'trialInBackups';
  await iosPrivacy()?.excludeFolder(defaultDatabaseDirectory);
  return null;
}
