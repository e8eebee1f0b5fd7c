import { defaultDatabaseDirectory } from 'expo-sqlite';
import type { StorageRisk } from '../../types/storage';

export const RISK_IF_UNPROTECTED: StorageRisk = 'evictable';

export function databaseFolder(): string {
  return defaultDatabaseDirectory;
}

/** Asks the browser not to evict the diary when space runs low. Gives the risk left. */
export async function protectStorage(): Promise<StorageRisk | null> {
  return (await navigator.storage.persist()) ? null : 'evictable';
}
