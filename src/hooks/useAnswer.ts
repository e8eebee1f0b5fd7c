import { useShallow } from 'zustand/react/shallow';
import { UNANSWERED } from '../domain/card/answerRules';
import { useCardStore } from '../store/cardStore';
import type { Answer, Day } from '../types/diary';

/** One item's answer in the editor. A save, which stores an equal copy, re-renders nothing. */
export function useAnswer(date: Day, itemId: string): Answer {
  return useCardStore(useShallow((state) => state.open[date]?.form.answers[itemId] ?? UNANSWERED));
}
