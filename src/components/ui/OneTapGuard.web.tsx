import { useEffect, type ReactNode } from 'react';
import { beginTouch, endTouch, forgetTouch, noteMovement, takeSecondTap } from './secondTap';

interface Props {
  children: ReactNode;
}

const spotOf = ({ clientX, clientY }: MouseEvent) => ({ x: clientX, y: clientY });

function guardWindow(signal: AbortSignal): void {
  let isHeldBack = false;
  function on<Type extends keyof WindowEventMap>(
    type: Type,
    listener: (event: WindowEventMap[Type]) => void,
  ) {
    window.addEventListener(type, listener, { capture: true, signal });
  }
  function holdBack(event: Event) {
    event.stopPropagation();
    event.preventDefault();
  }

  on('pointerdown', (event) => {
    isHeldBack = beginTouch(spotOf(event), event.timeStamp);
    if (isHeldBack) event.stopPropagation();
    // Two taps in a field select a word.
    else if (event.target instanceof Element && event.target.matches('input, textarea'))
      forgetTouch();
  });
  // Its default stays, so that the touch can still become a scroll.
  on('touchstart', (event) => isHeldBack && event.stopPropagation());
  on('mousedown', (event) => isHeldBack && holdBack(event));
  on('pointermove', (event) => noteMovement(spotOf(event)));
  on('pointercancel', forgetTouch);
  on('click', (event) => {
    const isFromKeyboard = event.detail === 0;
    if (isFromKeyboard) return;
    if (isHeldBack) {
      holdBack(event);
      takeSecondTap();
    }
    isHeldBack = false;
    endTouch(event.timeStamp);
    // Nobody can aim at a result before it is drawn.
    requestAnimationFrame(() => endTouch(performance.now()));
  });
}

/** react-native-web presses on a click whoever holds the responder, so this stops the events themselves. */
export function OneTapGuard({ children }: Props) {
  useEffect(() => {
    const listeners = new AbortController();
    guardWindow(listeners.signal);
    return () => listeners.abort();
  }, []);
  return children;
}
