import { defaultDatabaseDirectory } from 'expo-sqlite';
import { iosPrivacy } from './iosPrivacy';

export function databaseFolder(): string {
  return defaultDatabaseDirectory;
}

/** Keeps the database out of iCloud backups. On Android the manifest does the same job. */
export async function protectStorage(): Promise<void> {
  await iosPrivacy()?.excludeFolder(defaultDatabaseDirectory);
}
