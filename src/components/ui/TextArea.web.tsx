import { useLayoutEffect, useReducer, useRef } from 'react';
import { TextInput } from 'react-native';
import { afterPaint } from './afterPaint';
import type { TextAreaProps } from './TextArea';

/** Each key sends these, and React would take each through the whole tree before the paint. */
const KEY_EVENTS = ['keydown', 'keypress', 'textInput', 'input', 'selectionchange', 'keyup'];

const reportOf = new WeakMap<EventTarget, () => void>();

/** Keeps typing between the browser and the field. Escape still reaches a dialog around it. */
function keepFromReact(event: Event) {
  const report = event.target && reportOf.get(event.target);
  if (!report || (event instanceof KeyboardEvent && event.key === 'Escape')) return;
  event.stopPropagation();
  if (event.type === 'input') report();
}

for (const type of KEY_EVENTS) window.addEventListener(type, keepFromReact, { capture: true });

/** As on a phone, a key is painted first and reported then, so it never waits for the app's work. */
export function TextArea({ value, onChangeText, placeholder, ...props }: TextAreaProps) {
  const input = useRef<TextInput & HTMLTextAreaElement>(null);
  const unreported = useRef(0);
  const [, redraw] = useReducer((count: number) => count + 1, 0);

  // After every render, since text that the owner refuses leaves `value` as it was.
  useLayoutEffect(() => {
    const area = input.current;
    if (!area) return;
    if (unreported.current === 0 && area.value !== value) area.value = value;
    reportOf.set(area, () => {
      unreported.current += 1;
      afterPaint(() => {
        unreported.current -= 1;
        onChangeText(area.value);
        redraw();
      });
    });
  });

  // Even a hidden placeholder is styled again for every key.
  return (
    <TextInput {...props} ref={input} multiline placeholder={value ? undefined : placeholder} />
  );
}
