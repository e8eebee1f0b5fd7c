import type { OpenedDiary } from '../../types/openedDiary';
import type { Sql } from '../db/connection';
import { StorageFault } from '../db/storageFaults';
import { readItems } from './itemRepository';
import { readPreferences } from './preferencesRepository';
import { readUnsavedKeys } from './unsavedRepository';

/** Null only in a database that has never been set up. */
export async function readOpenedDiary(sql: Sql): Promise<OpenedDiary | null> {
  const [preferences, items, card, chain] = await Promise.all([
    readPreferences(sql),
    readItems(sql),
    readUnsavedKeys(sql, 'card'),
    readUnsavedKeys(sql, 'chain'),
  ]);
  // Taken for a first run, a diary that lost its settings row would be overwritten.
  if (!preferences && items.length > 0) throw new StorageFault('damaged');
  return preferences && { preferences, items, unsavedKeys: { card, chain } };
}
