import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { panelStyles } from './Panel';
import { Tap } from './Tap';

interface Props {
  title: string;
  detail?: string;
  badge?: ReactNode;
  spokenName?: string;
  onPress: () => void;
}

export function ListRow({ title, detail, badge, spokenName, onPress }: Props) {
  return (
    <Tap
      aria-label={spokenName ?? title}
      onPress={onPress}
      style={[panelStyles.surface, layout.row, styles.row]}
    >
      <View style={[layout.fill, layout.tight]}>
        <View style={layout.spread}>
          <AppText variant="row">{title}</AppText>
          {badge}
        </View>
        {Boolean(detail) && (
          <AppText variant="small" color="secondary" numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" color="faint" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, padding: space.md },
});
