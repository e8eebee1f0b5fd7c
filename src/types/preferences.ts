import type { Instant } from './diary';

export type LockMode = 'none' | 'pin' | 'pinBiometric';

export const REPORT_PRESETS = ['session', 'week', '7', '14', '30', 'custom'] as const;
export type ReportPreset = (typeof REPORT_PRESETS)[number];

/** What builds up for the next session. */
export interface SessionPrep {
  reportName: string;
  toTalkAbout: string;
  /** From 1 (Monday) to 7. */
  sessionWeekday: number | null;
  includeNotes: boolean;
  reportPreset: ReportPreset;
}

export interface Preferences extends SessionPrep {
  lockMode: LockMode;
  proUnlocked: boolean;
  analyticsOptOut: boolean;
  disclaimerAcceptedAt: Instant | null;
}

export const NO_SESSION_PREP: SessionPrep = {
  reportName: '',
  toTalkAbout: '',
  sessionWeekday: null,
  includeNotes: true,
  reportPreset: 'week',
};

export const FIRST_RUN_PREFERENCES: Preferences = {
  ...NO_SESSION_PREP,
  lockMode: 'none',
  proUnlocked: false,
  analyticsOptOut: false,
  disclaimerAcceptedAt: null,
};

/** Lives in the secure store, never in the database or a backup. */
export interface PinRecord {
  pinHash: string;
  pinSalt: string;
  failedAttempts: number;
  lockUntil: Instant | null;
}
