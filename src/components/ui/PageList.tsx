import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { space } from '../../lib/theme';
import { layout } from './layout';

// Not a flex gap, which the list's measurements would leave out.
function Separator() {
  return <View style={styles.separator} />;
}

/** Only the rows within two screens of the view are mounted. */
export function PageList<Row>(props: FlatListProps<Row>) {
  return (
    <FlatList
      initialNumToRender={8}
      windowSize={5}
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
