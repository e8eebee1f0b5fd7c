import type {
  Answer,
  Day,
  DayCard,
  DayStatus,
  Entry,
  ItemKind,
  SaveStatus,
  SkillModule,
} from './diary';

export interface StoredCard extends DayCard {
  entries: Entry[];
}

/** What the editor holds. It is also the stored shape of unsaved work, so a new field is optional. */
export interface CardForm {
  answers: Record<string, Answer>;
  note: string;
  /** Text in a number's field that is no valid number, by item. It blocks the save. */
  mistyped?: Record<string, string>;
  /** Answered by "Rest are 0" and not since by hand. Undo takes back only these. */
  filledIds?: string[];
}

/** One item as a day's card presents it. */
export interface CardLine {
  itemId: string;
  kind: ItemKind;
  skillModule: SkillModule | null;
  isCustom: boolean;
  label: string;
  /** The item's present label, when the card recorded another. */
  renamedTo: string | null;
  /** The day it replaced another item, when that came after the card's day. */
  beganOn: Day | null;
  /** Archived by the card's day, and here only because the card already holds it. */
  isArchived: boolean;
  /** Offered, but stored only if it is answered by hand. */
  isAddedSince: boolean;
}

/** A day of the week strip. Before the first card no day is missing, so it has no status. */
export interface WeekDay {
  date: Day;
  status: DayStatus | null;
}

export interface RecentDays {
  /** The day of the diary's earliest card. */
  firstDay: Day | null;
  statuses: Partial<Record<Day, SaveStatus>>;
  /** Most used first. */
  skillIds: string[];
}
