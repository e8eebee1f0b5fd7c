/** Whatever follows an input must find it stored, and a hidden page paints no more. */
const CANNOT_WAIT = ['keydown', 'click', 'visibilitychange'];

const waiting: (() => void)[] = [];

function runWaiting(): void {
  while (waiting.length > 0) waiting.shift()?.();
}

for (const type of CANNOT_WAIT) window.addEventListener(type, runWaiting, { capture: true });

/** A browser paints on the app's own thread, so an input's work waits until the input shows. */
export function afterPaint(work: () => void): void {
  waiting.push(work);
  requestAnimationFrame(() => setTimeout(runWaiting));
}
