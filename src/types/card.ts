import type { Answer, Day, DayCard, Entry, ItemKind, SaveStatus, SkillModule } from './diary';

export interface StoredCard extends DayCard {
  entries: Entry[];
}

/** What the editor holds. It is also the stored shape of unsaved work: changing it needs a migration. */
export interface CardForm {
  answers: Record<string, Answer>;
  note: string;
}

/** One item as a day's card presents it. */
export interface CardLine {
  itemId: string;
  kind: ItemKind;
  skillModule: SkillModule | null;
  label: string;
  /** The item's present label, when the card recorded another. */
  renamedTo: string | null;
  /** Offered on a past card that was saved without it. */
  isAddedSince: boolean;
}

export interface CardSummary {
  date: Day;
  status: SaveStatus;
  noteStart: string;
}
