import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { space } from '../../lib/theme';
import { layout } from './layout';

/** Only the rows within two screens of the view are mounted. */
export function PageList<Row>(props: FlatListProps<Row>) {
  return (
    <FlatList
      initialNumToRender={8}
      windowSize={5}
      contentContainerStyle={[layout.column, styles.content]}
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.gutter, gap: space.sm },
  header: { gap: space.lg, marginBottom: space.sm },
});
