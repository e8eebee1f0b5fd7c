import type { OpenedDiary } from '../../types/openedDiary';
import type { Sql } from '../db/connection';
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
  return preferences && { preferences, items, unsavedKeys: { card, chain } };
}
