import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme';

interface Props {
  children: ReactNode;
}

/** Side by side, or stacked when the text is too large for that. */
export function ButtonRow({ children }: Props) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.slot}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.sm },
  slot: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
