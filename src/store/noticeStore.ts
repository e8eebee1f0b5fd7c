import { create } from 'zustand';
import type { ErrorCode } from '../types/telemetry';
import { attempt } from './attempt';

/** Failures of work that has no place of its own on screen. */
interface NoticeState {
  failure: string | null;
  dismiss: () => void;
}

export const useNoticeStore = create<NoticeState>()((set) => ({
  failure: null,
  dismiss: () => set({ failure: null }),
}));

export async function attemptOrNotify(
  code: ErrorCode,
  work: () => Promise<unknown>,
): Promise<void> {
  const failure = await attempt(code, work);
  if (failure) useNoticeStore.setState({ failure });
}
