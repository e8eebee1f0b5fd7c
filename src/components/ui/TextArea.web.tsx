import { useEffect, useLayoutEffect, useReducer, useRef, useState } from 'react';
import { TextInput } from 'react-native';
import type { TextAreaProps } from './TextArea';

/** Whatever follows a key must find it stored, and a hidden page paints no more. */
const CANNOT_WAIT = ['keydown', 'click', 'visibilitychange'];
/** Each key sends these, and React would take each through the whole tree before the paint. */
const UNHEEDED = ['keydown', 'keypress', 'textInput', 'selectionchange', 'keyup'];

function afterPaint(work: () => void): void {
  const waiting = new AbortController();
  function run() {
    if (waiting.signal.aborted) return;
    waiting.abort();
    work();
  }
  for (const type of CANNOT_WAIT)
    window.addEventListener(type, run, { capture: true, signal: waiting.signal });
  requestAnimationFrame(() => setTimeout(run));
}

/** Keeps typing between the browser and the field. Escape still reaches a dialog around it. */
function muteKeys(area: EventTarget | null): () => void {
  const listeners = new AbortController();
  function mute(event: Event) {
    const isEscape = event instanceof KeyboardEvent && event.key === 'Escape';
    if (event.target === area && !isEscape) event.stopPropagation();
  }
  for (const type of UNHEEDED)
    window.addEventListener(type, mute, { capture: true, signal: listeners.signal });
  return () => listeners.abort();
}

/** As on a phone, a key is painted first and reported then, so it never waits for the app's work. */
export function TextArea({ value, onChangeText, ...props }: TextAreaProps) {
  const input = useRef<TextInput & HTMLTextAreaElement>(null);
  const unreported = useRef(0);
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => (isFocused ? muteKeys(input.current) : undefined), [isFocused]);

  // After every render, since text that the owner refuses leaves `value` as it was.
  useLayoutEffect(() => {
    const area = input.current;
    if (area && unreported.current === 0 && area.value !== value) area.value = value;
  });

  function report(text: string) {
    unreported.current += 1;
    afterPaint(() => {
      unreported.current -= 1;
      onChangeText(text);
      redraw();
    });
  }

  return (
    <TextInput
      {...props}
      ref={input}
      multiline
      onChangeText={report}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}
