import { NOTE_MAX } from '../../lib/limits';
import { lengthProblem } from '../../lib/text';
import type { CardForm, CardLine, StoredCard } from '../../types/card';
import type { Answer } from '../../types/diary';
import { answerOf, isAnswered, sameAnswer, UNANSWERED } from './answerRules';
import { NUMBER_RULES, numberProblem, readNumber, type NumberRule } from './typedNumbers';

export function answerIn(form: CardForm, itemId: string): Answer {
  return form.answers[itemId] ?? UNANSWERED;
}

export function formOf(stored: StoredCard | null): CardForm {
  const entries = stored?.entries ?? [];
  return {
    answers: Object.fromEntries(entries.map((entry) => [entry.itemId, answerOf(entry)])),
    note: stored?.note ?? '',
  };
}

export function sameForm(a: CardForm, b: CardForm): boolean {
  const agreeOn = (id: string) =>
    sameAnswer(answerIn(a, id), answerIn(b, id)) && a.mistyped?.[id] === b.mistyped?.[id];
  return a.note === b.note && [a, b].every((form) => Object.keys(form.answers).every(agreeOn));
}

/** An answer given by hand replaces mistyped text, and is no longer a fill's to undo. */
export function withAnswer(form: CardForm, itemId: string, answer: Answer): CardForm {
  const { [itemId]: _replaced, ...mistyped } = form.mistyped ?? {};
  const filledIds = form.filledIds?.filter((id) => id !== itemId);
  return { ...form, answers: { ...form.answers, [itemId]: answer }, mistyped, filledIds };
}

/** Text that is no valid number leaves the answer as it was, and waits to be mended. */
export function withTyped(
  form: CardForm,
  itemId: string,
  rule: NumberRule,
  text: string,
): CardForm {
  const number = readNumber(rule, text);
  if (number !== 'invalid') return withAnswer(form, itemId, rule.answerFor(number));
  const unchanged = withAnswer(form, itemId, answerIn(form, itemId));
  return { ...unchanged, mistyped: { ...unchanged.mistyped, [itemId]: text } };
}

/** The lines that "Rest are 0" fills. Items added since the card's day are answered one by one. */
export function fillableIds(form: CardForm, lines: CardLine[]): string[] {
  return lines
    .filter((line) => !line.isAddedSince && !isAnswered(answerIn(form, line.itemId)))
    .map((line) => line.itemId);
}

export function undoableIds(form: CardForm, lines: CardLine[]): string[] {
  return lines.map((line) => line.itemId).filter((id) => form.filledIds?.includes(id));
}

function withAll(form: CardForm, itemIds: string[], answer: Answer): CardForm {
  const changed = Object.fromEntries(itemIds.map((id) => [id, answer]));
  return { ...form, answers: { ...form.answers, ...changed } };
}

export function withRestFilled(form: CardForm, lines: CardLine[], quiet: Answer): CardForm {
  const ids = fillableIds(form, lines);
  return { ...withAll(form, ids, quiet), filledIds: [...(form.filledIds ?? []), ...ids] };
}

export function withFillUndone(form: CardForm, lines: CardLine[]): CardForm {
  const ids = undoableIds(form, lines);
  const filledIds = form.filledIds?.filter((id) => !ids.includes(id));
  return { ...withAll(form, ids, UNANSWERED), filledIds };
}

export function noteProblem(note: string): string | null {
  return lengthProblem('The note', note, NOTE_MAX);
}

const CUT_MARK = '\n…\n';

/** Its start and its end, within the limit: around a huge paste, that is where the user's words are. */
export function withoutMiddle(note: string): string {
  const half = Math.floor((NOTE_MAX - CUT_MARK.length) / 2);
  const start = Array.from(note.slice(0, NOTE_MAX)).slice(0, half);
  const end = Array.from(note.slice(-NOTE_MAX)).slice(-half);
  return start.join('') + CUT_MARK + end.join('');
}

/** Why the form cannot be saved, or null. */
export function formProblem(form: CardForm, lines: CardLine[]): string | null {
  for (const { itemId, kind, label } of lines) {
    const rule = NUMBER_RULES[kind];
    if (rule && form.mistyped?.[itemId] !== undefined) return numberProblem(rule, label);
  }
  return noteProblem(form.note);
}
