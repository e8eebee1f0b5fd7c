/** Figures stay whole-number fractions until shown: in floating point, 23/20 would round to 1.1. */
export interface Fraction {
  top: number;
  bottom: number;
}

export function difference(a: Fraction, b: Fraction): Fraction {
  return { top: a.top * b.bottom - b.top * a.bottom, bottom: a.bottom * b.bottom };
}

/** How many tenths (10) or hundredths (100) it holds, rounded half away from zero. */
export function roundedTo({ top, bottom }: Fraction, parts: 10 | 100): number {
  return Math.sign(top) * Math.floor((2 * parts * Math.abs(top) + bottom) / (2 * bottom));
}

/** Zero has no sign. */
export function signOf(number: number): string {
  if (number === 0) return '';
  return number > 0 ? '+' : '−';
}

export function signed(count: number): string {
  return signOf(count) + Math.abs(count);
}
