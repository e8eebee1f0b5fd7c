import type { AboveKeyboardProps } from './softKeyboard';

// The browser makes room for its keyboard by itself.

export function useKeyboardHeight(): number {
  return 0;
}

export function AboveKeyboard({ children }: AboveKeyboardProps) {
  return children;
}
