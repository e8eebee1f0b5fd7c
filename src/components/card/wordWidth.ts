import { PixelRatio, type DimensionValue } from 'react-native';
import { sumOf } from '../../lib/lists';

/** Generous widths in ems, so that a doubtful name goes above its scale and does not break. */
function emsOf(character: string): number {
  if (/[fijlrt.,'’()]/.test(character)) return 0.38;
  if (/[mw]/.test(character)) return 0.9;
  return /[a-z\d]/.test(character) ? 0.62 : /[A-LN-VX-Z]/.test(character) ? 0.72 : 1;
}

interface Sizes {
  fontSize: number;
  leastEms: number;
  extra: number;
}

/** The width that the longest word of `text` needs, plus `extra`. Phones have no min-content. */
export function longestWordWidth(
  text: string,
  { fontSize, leastEms, extra }: Sizes,
): DimensionValue {
  const ems = text.split(/[\s-]/).map((word) => sumOf(Array.from(word, emsOf)));
  return Math.max(leastEms, ...ems) * fontSize * PixelRatio.getFontScale() + extra;
}
