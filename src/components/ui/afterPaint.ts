/** A phone has shown the press by now, and may stop timers once the app is left, so nothing waits. */
export function afterPaint(work: () => void): void {
  work();
}
