import type { StoredChain } from './chain';
import type { Day, DayCard, DayRange, DayStatus, Entry, Item, ItemKind } from './diary';

export interface ReportRequest {
  range: DayRange;
  today: Day;
  /** A custom range is exactly what the user chose, so it has no earlier days. */
  isCustom: boolean;
}

/** Cards and entries must cover `daysToRead`. Any beyond it are ignored. */
export interface ReportSource extends ReportRequest {
  /** The date of the diary's first card. */
  firstDay: Day | null;
  /** In display order, archived ones too. */
  items: Item[];
  dayCards: DayCard[];
  /** In date order. */
  entries: Entry[];
  /** Drafts too. */
  chains: StoredChain[];
}

export interface Coverage extends DayRange {
  length: number;
  logged: number;
  draftDays: Day[];
  /** Every day with no card, so that logged and missing add up to the length. */
  missingDays: Day[];
  /** How many of the missing days came before the diary's first card. */
  beforeFirstCard: number;
  /** "6 logged (1 draft), 24 missing (23 before the first card)" */
  text: string;
}

export interface ReportDay {
  date: Day;
  status: DayStatus;
  isBeforeFirstCard: boolean;
  note: string;
}

/** How much an answer draws the eye. Quiet is the ordinary; flagged is what a therapist looks for. */
export type Emphasis = 'quiet' | 'plain' | 'strong' | 'flagged';

/** A day at a glance. A bar is as tall as its level; a dash is an answered 0 or No. */
export type Mark = 'none' | 'dash' | 'bar' | 'dot' | 'halfRing' | 'ring';

export interface DayCell {
  state: 'answered' | 'unanswered' | 'notOnCard' | 'noCard';
  /** For a table: "3", "Yes ×2", "Partial", "✓ 5/7", "–". Empty where nothing is printed. */
  text: string;
  /** For a screen reader: "Yes, 2 times", "not answered", "no card". */
  spoken: string;
  /** The height on the row's chart, from 0 to its `max`. Null is a gap, never a zero. */
  level: number | null;
  mark: Mark;
  emphasis: Emphasis;
}

/** What a row's levels are plotted against. */
export interface Axis {
  /** What a level means: "Times a day". */
  caption: string;
  max: number;
  /** Evenly spaced from 0 to `max`: "0" to "5", or "No", "Partial", "Yes". */
  ticks: string[];
}

/** A number and the quieter words after it: "1" "of 6", "1.4" "(5)", "+17" "pts", "—" "". */
export interface Figure {
  lead: string;
  rest: string;
  /** "Yes on 1 of 6 answered days", "up 17 percentage points", "not answered". */
  spoken: string;
}

/** One line of what a row opens to: "Highest", "5 on Sat 2", and the same for the previous period. */
export interface Detail {
  term: string;
  current: string;
  previous: string;
  /** Empty where no change is worked out. */
  change: string;
}

export interface ReportRow {
  itemId: string;
  kind: ItemKind;
  /** The names recorded on the days shown ("Anger → Irritation"), told apart from a namesake. */
  title: string;
  /** One for each of the report's days. */
  cells: DayCell[];
  axis: Axis;
  current: Figure;
  previous: Figure;
  change: Figure;
  /** The row's own figure comes first. */
  details: Detail[];
}

export interface ReportSection {
  kind: ItemKind;
  /** "Behaviors", "Urges, 0–5" */
  title: string;
  /** What the figures are: "Yes, of days answered". */
  caption: string;
  rows: ReportRow[];
}

export interface HeadlineLine {
  itemId: string;
  title: string;
  /** "Sat 2 ×7, Mon 4", "5 on Sat 2", "No on all 6 answered days", "not answered". */
  text: string;
  /** Flagged: acted on, or an urge of 4 or 5. Plain: an urge of 1 to 3, or not answered. */
  emphasis: Emphasis;
  /** Acted on, or an urge above 0. */
  hasHappened: boolean;
}

/** In card order, never sorted by value. */
export interface Headline {
  behaviors: HeadlineLine[];
  urges: HeadlineLine[];
}

/** Only the behaviors acted on, and the urges above 0. */
export interface EarlierDays extends Headline, DayRange {
  /** "Thu 31 – Sun 3" */
  dates: string;
}

/** An item with no row that was answered in the previous period. */
export interface PreviousOnly {
  itemId: string;
  /** "TIPP used on 4 of 6 logged days", to be joined into one line. */
  text: string;
}

export interface CardChange {
  date: Day;
  /** "Anger is Irritation from Mon 4." */
  text: string;
}

/** One of the consecutive 7-day tables of a longer report. */
export interface Week extends DayRange {
  days: ReportDay[];
  sections: (Omit<ReportSection, 'rows'> & { rows: Pick<ReportRow, 'title' | 'cells'>[] })[];
}

/** Worded once, here. The Reports tab and the document only lay it out. */
export interface Report {
  days: ReportDay[];
  current: Coverage;
  previous: Coverage;
  /** "logged +1, missing −1, drafts 0" */
  coverageChange: string;
  /** "Earlier in the last week". Null when there is nothing to tell. */
  earlier: EarlierDays | null;
  headline: Headline;
  /** Behaviors and urges first. No section is empty. */
  sections: ReportSection[];
  previousOnly: PreviousOnly[];
  /** In date order. */
  cardChanges: CardChange[];
  /** Empty for up to 7 days, where `sections` is the table. */
  weeks: Week[];
  /** Complete and dated in range: the ones that can be printed. */
  chains: StoredChain[];
  /** Dated in range, but never printed. */
  draftChains: StoredChain[];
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
