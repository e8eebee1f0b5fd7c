import type { KeyboardEvent } from 'react';

export const HIDDEN_FROM_KEYBOARD: object = { visibility: 'hidden' };

const ARROW_STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowDown: 1,
  ArrowLeft: -1,
  ArrowUp: -1,
};

function neighbourOf(radio: HTMLElement, step: number): HTMLElement | undefined {
  const group = radio.closest('[role=radiogroup]');
  const radios = [...(group?.querySelectorAll<HTMLElement>('[role=radio]') ?? [])];
  return radios.at((radios.indexOf(radio) + step) % radios.length);
}

/** react-native-web presses radios, checkboxes and switches on Enter only. */
function onKeyDown(event: KeyboardEvent<HTMLElement>) {
  const step = ARROW_STEPS[event.key];
  const target =
    event.key === ' ' ? event.currentTarget : step && neighbourOf(event.currentTarget, step);
  if (!target) return;
  event.preventDefault();
  target.focus();
  target.click();
}

export function choiceKeyProps(isTabStop: boolean): object {
  return { onKeyDown, tabIndex: isTabStop ? 0 : -1 };
}

export function unreachableProps(isUnreachable: boolean): object {
  return { inert: isUnreachable };
}

export function holdFocus(overlay: unknown): () => void {
  const before = document.activeElement;
  if (overlay instanceof HTMLElement && !overlay.contains(before))
    overlay.focus({ preventScroll: true });
  // The page behind is still inert when the overlay unmounts.
  return () =>
    void setTimeout(
      () =>
        before instanceof HTMLElement &&
        document.activeElement === document.body &&
        before.focus({ preventScroll: true }),
    );
}
