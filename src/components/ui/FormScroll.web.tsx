import { ScrollView, type ScrollViewProps } from 'react-native';

export { Fragment as KeyboardRoot } from 'react';

/** The browser keeps the cursor in view by itself. The tab stop lets keys scroll a page with no controls. */
export function FormScroll(props: ScrollViewProps) {
  return <ScrollView tabIndex={0} {...props} />;
}
