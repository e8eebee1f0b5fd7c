import type { DimensionValue } from 'react-native';

/** The browser measures the longest word itself, with the box's padding. */
export function longestWordWidth(): DimensionValue {
  return 'min-content' as DimensionValue;
}
