import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, TOUCH_SIZE } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Tap } from '../ui/Tap';

interface Props {
  label: string;
  detail?: string | null;
  isFirst: boolean;
  /** Without it the name is plain text. */
  onEditName?: () => void;
  /** The row's one other action. */
  children: ReactNode;
}

export function ItemRow({ label, detail, isFirst, onEditName, children }: Props) {
  const name = <AppText variant="row">{label}</AppText>;
  return (
    <View style={[layout.spread, styles.row, !isFirst && styles.ruled]}>
      {onEditName ? (
        <Tap
          aria-label={`Rename or replace ${label}`}
          onPress={onEditName}
          style={[layout.wrap, styles.name, styles.editable]}
        >
          {name}
          <Icon name="edit-2" color="faint" size={14} />
        </Tap>
      ) : (
        <View style={styles.name}>
          {name}
          {detail && (
            <AppText variant="small" color="faint">
              {detail}
            </AppText>
          )}
        </View>
      )}
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE + space.sm, marginHorizontal: space.md },
  ruled: { borderTopWidth: 1, borderColor: colors.border },
  name: { flexShrink: 1, minWidth: TOUCH_SIZE, maxWidth: '100%', paddingVertical: space.sm },
  editable: { flexGrow: 1, justifyContent: 'flex-start', alignContent: 'center', rowGap: 0 },
  action: { flexDirection: 'row', marginLeft: 'auto' },
});
