import type { Item } from './diary';
import type { Preferences } from './preferences';

/** What is read when a diary opens, and the stores start from. */
export interface OpenedDiary {
  preferences: Preferences;
  items: Item[];
  /** The dates of cards, and the ids of chains, that have unsaved work. */
  unsavedKeys: Record<'card' | 'chain', string[]>;
}
