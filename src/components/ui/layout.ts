import { StyleSheet } from 'react-native';
import { PAGE_MAX_WIDTH, space } from '../../lib/theme';

/** Arrangements that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: space.sm },
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    columnGap: space.md,
  },
  tight: { gap: space.xs },
  stack: { gap: space.md },
  start: { alignSelf: 'flex-start' },
  centredText: { textAlign: 'center' },
  column: {
    width: '100%',
    maxWidth: PAGE_MAX_WIDTH,
    marginHorizontal: 'auto',
    paddingHorizontal: space.gutter,
  },
});
