/** `YYYY-MM-DD` in the user's own calendar. Days compare correctly as strings. */
export type Day = string;
/** ISO 8601 in UTC. */
export type Instant = string;

export interface DayRange {
  start: Day;
  end: Day;
}

/** In the order of the day card's sections. */
export const ITEM_KINDS = ['emotion', 'urge', 'target', 'skill', 'amount', 'medication'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const SKILL_MODULES = [
  'mindfulness',
  'distressTolerance',
  'emotionRegulation',
  'interpersonal',
] as const;
export type SkillModule = (typeof SKILL_MODULES)[number];
/** How skills are grouped, in order. Null is for skills with no module. */
export const SKILL_SECTIONS = [...SKILL_MODULES, null];

export const MED_STATUSES = ['taken', 'missed', 'partial'] as const;
export type MedStatus = (typeof MED_STATUSES)[number];

export const SAVE_STATUSES = ['draft', 'complete'] as const;
export type SaveStatus = (typeof SAVE_STATUSES)[number];
export type DayStatus = SaveStatus | 'missing';

export interface Item {
  id: string;
  kind: ItemKind;
  label: string;
  scaleMax: number;
  isCustom: boolean;
  archived: boolean;
  sortOrder: number;
  createdAt: Instant;
  skillModule: SkillModule | null;
  /** The first day off the card. Null while active, and for an item archived in format 1. */
  archivedOn: Day | null;
  /** The item of the same kind whose place it took. */
  replacesItemId: string | null;
}

export interface DayCard {
  date: Day;
  status: SaveStatus;
  note: string;
  createdAt: Instant;
  updatedAt: Instant;
}

/** All null means unanswered. */
export interface Answer {
  value: number | null;
  acted: boolean | null;
  count: number | null;
  medStatus: MedStatus | null;
  amount: number | null;
}

export interface Entry extends Answer {
  id: string;
  date: Day;
  itemId: string;
  labelSnapshot: string;
  kindSnapshot: ItemKind;
}

export interface Chain {
  id: string;
  title: string;
  date: Day | null;
  targetItemId: string | null;
  targetLabelSnapshot: string | null;
  vulnerabilities: string;
  promptingEvent: string;
  consequences: string;
  changePointLinkId: string | null;
  solutionSkills: string;
  differentResponse: string;
  status: SaveStatus;
  updatedAt: Instant;
}

export interface ChainLink {
  id: string;
  chainId: string;
  position: number;
  text: string;
}

export interface DiaryTables {
  items: Item[];
  dayCards: DayCard[];
  entries: Entry[];
  chains: Chain[];
  chainLinks: ChainLink[];
}
