import { defaultDatabaseDirectory } from 'expo-sqlite';

export function databaseFolder(): string {
  return defaultDatabaseDirectory;
}

/** Asks the browser not to evict the diary when space runs low. It may say no. */
export async function protectStorage(): Promise<void> {
  await navigator.storage.persist();
}
