import type { ErrorCode } from '../types/telemetry';
import { createDiaryStore } from './diaryLifetime';

export type Notice =
  | { tone: 'done'; text: string; undo?: () => void }
  | { tone: 'problem'; text: string; code: ErrorCode };

/** The latest result of work that has no place of its own on screen. */
interface NoticeState {
  notice: Notice | null;
  show: (notice: Notice | null) => void;
}

export const useNoticeStore = createDiaryStore<NoticeState>((set) => ({
  notice: null,
  show: (notice) => set({ notice }),
}));

/** Says that something worked. It goes by itself. */
export function announce(text: string, undo?: () => void): void {
  useNoticeStore.getState().show({ tone: 'done', text, undo });
}

export function dismissNotice(): void {
  useNoticeStore.getState().show(null);
}

/** Takes down a problem that no longer holds: the one with this code, or any. */
export function withdrawProblem(code?: ErrorCode): void {
  const { notice } = useNoticeStore.getState();
  if (notice?.tone === 'problem' && notice.code === (code ?? notice.code)) dismissNotice();
}
