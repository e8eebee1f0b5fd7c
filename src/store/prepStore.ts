import { REPORT_NAME_MAX, TOPIC_MAX } from '../lib/limits';
import { exceeds, formatNumber, lengthProblem } from '../lib/text';
import type { SessionPrep } from '../types/preferences';
import { attempt } from './attempt';
import { createDiaryStore } from './diaryLifetime';
import { announce } from './noticeStore';
import { changePreferences } from './preferencesStore';

export const PREP_TEXT_LIMITS = { reportName: REPORT_NAME_MAX, toTalkAbout: TOPIC_MAX };
export type PrepText = keyof typeof PREP_TEXT_LIMITS;

/** What the user gets ready for a session. It changes at once, and storage follows. */
interface PrepState extends SessionPrep {
  /** As on screen, where a text past its limit stays to be trimmed. Only what fits is stored. */
  typed: Record<PrepText, string>;
  /** Set while the latest change is not on the device. */
  failure: string | null;
  choose: (changes: Partial<Omit<SessionPrep, PrepText>>) => void;
  write: (field: PrepText, text: string) => void;
  clearTopic: () => void;
  store: () => Promise<void>;
}

function prepOf(holder: SessionPrep): SessionPrep {
  const { reportName, toTalkAbout, reportPreset, sessionWeekday, includeNotes } = holder;
  return { reportName, toTalkAbout, reportPreset, sessionWeekday, includeNotes };
}

export function prepTextProblem(field: PrepText, text: string): string | null {
  const limit = PREP_TEXT_LIMITS[field];
  const problem = lengthProblem(
    field === 'reportName' ? 'The name' : '“To talk about”',
    text,
    limit,
  );
  return problem && `${problem} Only the first ${formatNumber(limit)} are saved and printed.`;
}

function whatFits(text: string, limit: number): string {
  return exceeds(text, limit) ? Array.from(text).slice(0, limit).join('') : text;
}

/** Each thing to talk about has a line of its own. */
export function joinTopics(earlier: string, later: string): string {
  if (later.trim() === '') return earlier;
  return earlier.trim() === '' ? later : `${earlier.trimEnd()}\n${later}`;
}

export const usePrepStore = createDiaryStore<PrepState>((set, get, diary) => {
  let isWriteWaiting = false;

  function change(changes: Partial<PrepState>) {
    set(changes);
    void get().store();
  }

  const { reportName, toTalkAbout } = diary.preferences;
  return {
    ...prepOf(diary.preferences),
    typed: { reportName, toTalkAbout },
    failure: null,
    choose: change,

    write(field, text) {
      const typed = { ...get().typed, [field]: text };
      change({ typed, [field]: whatFits(text, PREP_TEXT_LIMITS[field]) });
    },

    clearTopic() {
      const { typed, write } = get();
      write('toTalkAbout', '');
      announce('“To talk about” was cleared.', () =>
        write('toTalkAbout', joinTopics(typed.toTalkAbout, get().typed.toTalkAbout)),
      );
    },

    /** Writes the prep as it is when its turn comes, so fast typing queues one write. */
    async store() {
      if (isWriteWaiting) return;
      isWriteWaiting = true;
      let hasTakenTurn = false;
      const failure = await attempt('save', () =>
        changePreferences(() => {
          [hasTakenTurn, isWriteWaiting] = [true, false];
          return prepOf(get());
        }),
      );
      if (!hasTakenTurn) isWriteWaiting = false;
      set({ failure });
    },
  };
});
