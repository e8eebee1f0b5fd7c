import { REPORT_NAME_MAX, TOPIC_MAX } from '../lib/limits';
import { Refusal } from '../lib/refusal';
import { exceeds, formatNumber } from '../lib/text';
import type { SessionPrep } from '../types/preferences';
import { attempt, attemptOrNotify } from './attempt';
import { createDiaryStore } from './diaryLifetime';
import { announce } from './noticeStore';
import { changePreferences } from './preferencesStore';

export const PREP_TEXT_LIMITS = { reportName: REPORT_NAME_MAX, toTalkAbout: TOPIC_MAX };
export type PrepText = keyof typeof PREP_TEXT_LIMITS;

/** What the user gets ready for a session. It changes at once, and storage follows. */
interface PrepState extends SessionPrep {
  /** Set while the latest change is not on the device. */
  failure: string | null;
  choose: (changes: Partial<Omit<SessionPrep, PrepText>>) => void;
  /** Gives the reason if the text was refused. */
  write: (field: PrepText, text: string) => string | null;
  clearTopic: () => void;
  store: () => Promise<void>;
}

function prepOf(holder: SessionPrep): SessionPrep {
  const { reportName, toTalkAbout, reportPreset, sessionWeekday, includeNotes } = holder;
  return { reportName, toTalkAbout, reportPreset, sessionWeekday, includeNotes };
}

/** Each thing to talk about has a line of its own. */
export function joinTopics(earlier: string, later: string): string {
  if (later.trim() === '') return earlier;
  return earlier.trim() === '' ? later : `${earlier.trimEnd()}\n${later}`;
}

export const usePrepStore = createDiaryStore<PrepState>((set, get, diary) => {
  let isWriteWaiting = false;

  function change(changes: Partial<SessionPrep>) {
    set(changes);
    void get().store();
  }

  return {
    ...prepOf(diary.preferences),
    failure: null,
    choose: change,

    // Refused whole, so that what is on screen is always what is stored and printed.
    write(field, text) {
      const limit = PREP_TEXT_LIMITS[field];
      if (exceeds(text, limit))
        return `That does not fit. The limit is ${formatNumber(limit)} characters.`;
      change({ [field]: text });
      return null;
    },

    clearTopic() {
      const cleared = get().toTalkAbout;
      change({ toTalkAbout: '' });
      const putBack = async () => {
        const refusal = get().write('toTalkAbout', joinTopics(cleared, get().toTalkAbout));
        if (refusal) throw new Refusal(refusal);
      };
      announce('“To talk about” was cleared.', () => void attemptOrNotify('save', putBack));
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
