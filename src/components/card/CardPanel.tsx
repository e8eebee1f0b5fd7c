import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_SIZE, type ColorName } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Heading } from '../ui/Heading';
import { panelStyles } from '../ui/Panel';

interface Props {
  title: string;
  prompt?: string;
  color?: ColorName;
  /** Stands at the end of the header. */
  action?: ReactNode;
  children?: ReactNode;
}

/** One section of the editor. */
export function CardPanel({ title, prompt, color, action, children }: Props) {
  return (
    <View style={[panelStyles.surface, styles.panel, !children && styles.headerOnly]}>
      <View style={styles.header}>
        <View style={styles.words}>
          <Heading color={color}>{title}</Heading>
          {prompt && (
            <AppText variant="caption" color="secondary">
              {prompt}
            </AppText>
          )}
        </View>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.sm, paddingTop: 2, paddingBottom: space.sm, gap: space.xs },
  headerOnly: { paddingBottom: 2 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  // Its room is kept, so that an action that changes or goes moves nothing.
  action: { minWidth: 76, maxWidth: '100%', minHeight: TOUCH_SIZE, marginLeft: 'auto' },
  words: { flexGrow: 1, flexBasis: 190, paddingVertical: 6, gap: 2 },
});
