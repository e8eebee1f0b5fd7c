// One tap, one action. A second tap belongs to the control that took the first: it repeats that
// control or does nothing, and never reaches whatever has appeared under the finger since.

const WINDOW_MS = 500;
const SAME_SPOT_PX = 24;

interface Spot {
  x: number;
  y: number;
}

/** `here` lets a second tap through. A function is what a second tap does instead. */
type Repeat = 'here' | (() => void);

let latest: (Spot & { time: number; repeat?: Repeat }) | null = null;

function isOnLatestSpot({ x, y }: Spot): boolean {
  return latest !== null && Math.hypot(x - latest.x, y - latest.y) <= SAME_SPOT_PX;
}

/** Call as a finger lands. True when this touch must not reach what is under it. */
export function beginTouch(spot: Spot, time: number): boolean {
  const isQuick = latest !== null && latest.repeat !== 'here' && time - latest.time <= WINDOW_MS;
  if (isQuick && isOnLatestSpot(spot)) return true;
  latest = { ...spot, time };
  return false;
}

/** The wait runs from here, so hammering on one spot stays one tap. */
export function endTouch(time: number): void {
  if (latest) latest.time = time;
}

/** A touch that was held back has ended as a tap. */
export function takeSecondTap(): void {
  if (typeof latest?.repeat === 'function') latest.repeat();
}

export function allowRepeat(repeat: Repeat): void {
  if (latest) latest.repeat = repeat;
}

/** After a scroll, or once a mouse has left the spot, the next tap is aimed anew. */
export function forgetTouch(): void {
  latest = null;
}

export function noteMovement(spot: Spot): void {
  if (!isOnLatestSpot(spot)) forgetTouch();
}
