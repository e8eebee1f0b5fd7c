import {
  FlatList,
  StyleSheet,
  View,
  type CellRendererProps,
  type FlatListProps,
} from 'react-native';
import { space } from '../../lib/theme';
import { layout } from './layout';

// Not a flex gap, which the list's measurements would leave out.
function Separator() {
  return <View style={styles.separator} />;
}

/** A browser measures a covered screen's rows as empty. Told that, the list would come back blank. */
function Cell<Row>({ style, onLayout, onFocusCapture, children }: CellRendererProps<Row>) {
  return (
    <View
      style={style}
      {...{ onFocusCapture }}
      onLayout={(event) => event.nativeEvent.layout.height > 0 && onLayout?.(event)}
    >
      {children}
    </View>
  );
}

/** Only the rows within two screens of the view are mounted. */
export function PageList<Row>(props: FlatListProps<Row>) {
  return (
    <FlatList
      initialNumToRender={8}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      CellRendererComponent={Cell}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={[layout.column, styles.content]}
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.gutter },
  header: { gap: space.lg, paddingBottom: space.lg },
  separator: { height: space.sm },
});
