import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import type { FormScrollProps } from './FormScroll';

export { Fragment as KeyboardRoot } from 'react';

/** The browser keeps the cursor in view by itself. The tab stop lets keys scroll a page with no controls. */
export function FormScroll({ style, barHeight: _, ...props }: FormScrollProps) {
  return <ScrollView tabIndex={0} style={[style, styles.scroller]} {...props} />;
}

const styles = StyleSheet.create({
  // As a flex column, it would lay the whole page out again for every key.
  scroller: { display: 'block' as ViewStyle['display'] },
});
