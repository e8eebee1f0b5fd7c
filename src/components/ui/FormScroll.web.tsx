// The browser keeps the cursor in view by itself.
export { Fragment as KeyboardRoot } from 'react';
export { ScrollView as FormScroll } from 'react-native';
