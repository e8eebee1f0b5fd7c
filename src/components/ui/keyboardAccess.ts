// Hardware-keyboard behaviour that the browser needs spelled out. Phones supply their own.

export const HIDDEN_FROM_KEYBOARD: object = {};

export function choiceKeyProps(_isTabStop: boolean): object {
  return {};
}

export function unreachableProps(_isUnreachable: boolean): object {
  return {};
}

/** Moves the focus into an overlay. Call the result to give it back. */
export function holdFocus(_overlay: unknown): () => void {
  return () => {};
}
