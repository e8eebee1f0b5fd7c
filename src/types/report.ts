import type { StoredChain } from './chain';
import type { Answer, Day, DayRange, DayStatus, ItemKind } from './diary';

export interface Coverage extends DayRange {
  length: number;
  logged: number;
  missingDays: Day[];
  draftDays: Day[];
}

/** Averages and their deltas are already rounded for display. Null stands for "—". */
export interface AverageFigures {
  average: string | null;
  answered: number;
}
export interface RatingFigures extends AverageFigures {
  highest: number | null;
  highestOn: Day[];
}
export interface TargetFigures {
  yesOn: Day[];
  answered: number;
  total: number;
  atLeast: boolean;
}
export interface SkillFigures extends AverageFigures {
  checked: number;
}
export interface MedicationFigures {
  taken: number;
  partial: number;
  missed: number;
  answered: number;
}

interface Periods<Figures> {
  current: Figures;
  previous: Figures;
}
export type ItemFigures =
  | ({ kind: 'emotion' | 'urge'; averageDelta: string | null } & Periods<RatingFigures>)
  | ({ kind: 'target'; countDelta: number | null } & Periods<TargetFigures>)
  | ({
      kind: 'skill';
      averageDelta: string | null;
      countDelta: number | null;
    } & Periods<SkillFigures>)
  | ({ kind: 'medication'; countDelta: number | null } & Periods<MedicationFigures>);

/** A figure in words: the number to read first, then what qualifies it. */
export interface Phrase {
  lead: string;
  detail: string;
}

export interface ComparisonRow {
  itemId: string;
  title: string;
  labels: string[];
  /** Each label with its dates, when there are several. */
  labelHistory: string | null;
  figures: ItemFigures;
  current: Phrase;
  previous: Phrase;
  delta: Phrase;
}

export interface ComparisonSection {
  kind: ItemKind;
  rows: ComparisonRow[];
}

export interface Highlight {
  itemId: string;
  title: string;
  text: string;
}
export interface HighlightList {
  title: string;
  lines: Highlight[];
  /** What to say when there are no lines. */
  otherwise: string;
}

export interface Trend {
  itemId: string;
  kind: ItemKind;
  title: string;
  /** One per day of the range; null on missing and unanswered days. */
  values: (number | null)[];
}

export interface WeekDay {
  date: Day;
  status: DayStatus;
  note: string;
}
export type WeekCell = Answer | 'missingDay' | 'notOnCard';
export interface WeekRow {
  kind: ItemKind;
  label: string;
  cells: WeekCell[];
}
export interface Week extends DayRange {
  days: WeekDay[];
  rows: WeekRow[];
}

export interface Report {
  days: Day[];
  current: Coverage;
  previous: Coverage;
  /** Logged, missing and draft days against the previous period, in words. */
  coverageChange: string;
  coverageNote: string | null;
  highlights: HighlightList[];
  sections: ComparisonSection[];
  trends: Trend[];
  weeks: Week[];
  chains: StoredChain[];
}

/** The user's choices for the printed document. */
export interface DocumentOptions {
  name: string;
  topic: string;
  includeNotes: boolean;
  includeChains: boolean;
}

export interface ReportDocument {
  fileName: string;
  html: string;
}
