import { useMemo } from 'react';
import { Platform, StyleSheet, useWindowDimensions, type DimensionValue } from 'react-native';
import { PAGE_MAX_WIDTH, space, typeScale } from '../../lib/theme';

/** With more days than this, they take a line of their own under the name. */
const DAYS_BESIDE_NAME = 14;
/** So do they on a page narrower than this, at the usual text size. */
const ONE_LINE_WIDTH = 318;
const FIGURES_WIDTH = 130;
/** Of the width that the figures leave. The name has the rest. */
const DAYS_SHARE = 0.48;

/**
 * The columns that a section's header and its rows share. They widen with the user's text size,
 * and what no longer fits moves down a line.
 */
export function useColumns(dayCount: number) {
  const { width, fontScale } = useWindowDimensions();
  return useMemo(() => {
    const ems = (count: number) =>
      (Platform.OS === 'web'
        ? `${count}em`
        : count * typeScale.body.fontSize * fontScale) as DimensionValue;
    const pageWidth = Math.min(width, PAGE_MAX_WIDTH) - 2 * space.gutter;
    const daysAreBelow = dayCount > DAYS_BESIDE_NAME || pageWidth < ONE_LINE_WIDTH * fontScale;
    return {
      pageWidth,
      daysAreBelow,
      daysWidth: daysAreBelow ? pageWidth : Math.floor((pageWidth - FIGURES_WIDTH) * DAYS_SHARE),
      ...StyleSheet.create({
        line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 6 },
        name: { flexGrow: 1, flexBasis: ems(7) },
        figures: { flexDirection: 'row', alignItems: 'flex-end', maxWidth: '100%' },
        figure: { minWidth: ems(4.2), textAlign: 'right' },
      }),
    };
  }, [dayCount, fontScale, width]);
}

export type Columns = ReturnType<typeof useColumns>;
