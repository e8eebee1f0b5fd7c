import { requireOptionalNativeModule } from 'expo';
import { defaultDatabaseDirectory } from 'expo-sqlite';

interface BackupExclusion {
  excludeFolder(path: string): Promise<void>;
}

/**
 * Keeps the database out of iCloud backups. The module is in iOS builds only: Android's manifest
 * does the same job, and Expo Go has no local modules.
 */
export async function protectStorage(): Promise<void> {
  const exclusion = requireOptionalNativeModule<BackupExclusion>('BackupExclusion');
  await exclusion?.excludeFolder(defaultDatabaseDirectory);
}
