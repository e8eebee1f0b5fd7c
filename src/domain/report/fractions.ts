/** Averages stay whole-number fractions until shown: in floating point, 23/20 would round to 1.1. */
export interface Fraction {
  top: number;
  bottom: number;
}

export function difference(a: Fraction, b: Fraction): Fraction {
  return { top: a.top * b.bottom - b.top * a.bottom, bottom: a.bottom * b.bottom };
}

/** Zero has no sign. */
export function signOf(number: number): string {
  if (number === 0) return '';
  return number > 0 ? '+' : '-';
}

/** One decimal, half away from zero. Null when there was nothing to average. */
export function toOneDecimal({ top, bottom }: Fraction, style?: 'signed'): string | null {
  if (bottom === 0) return null;
  const tenths = Math.floor((20 * Math.abs(top) + bottom) / (2 * bottom));
  const sign = style === 'signed' ? signOf(tenths * top) : '';
  return `${sign}${Math.floor(tenths / 10)}.${tenths % 10}`;
}
