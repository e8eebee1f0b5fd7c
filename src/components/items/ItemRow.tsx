import { StyleSheet, View } from 'react-native';
import type { Direction } from '../../lib/lists';
import { space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { MoveButtons } from '../ui/MoveButtons';
import { panelStyles } from '../ui/Panel';

interface Props {
  label: string;
  index: number;
  count: number;
  onRename: () => void;
  onArchive: () => void;
  onMove: (direction: Direction) => void;
}

export function ItemRow({ label, index, count, onRename, onArchive, onMove }: Props) {
  return (
    <View style={[panelStyles.surface, layout.spread, styles.row]}>
      <AppText variant="row" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.actions}>
        <MoveButtons name={label} index={index} count={count} onMove={onMove} />
        <IconButton icon="edit-2" spokenName={`Rename ${label}`} onPress={onRename} />
        <IconButton icon="archive" spokenName={`Archive ${label}`} onPress={onArchive} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.md, padding: space.xs },
  label: { paddingVertical: space.sm },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
});
