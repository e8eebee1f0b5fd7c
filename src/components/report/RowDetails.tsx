import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../lib/theme';
import type { Detail } from '../../types/report';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';

interface Props {
  details: Detail[];
}

export function RowDetails({ details }: Props) {
  return (
    <View role="list" style={styles.list}>
      {details.map(({ term, current, previous, change }) => {
        const before = `Before: ${previous}`;
        const moved = change === '' ? '' : `Change: ${change}`;
        return (
          <View
            key={term}
            accessible
            role="listitem"
            aria-label={[`${term}: ${current}`, before, moved].filter(Boolean).join('. ')}
            style={styles.detail}
          >
            <View style={layout.spread}>
              <AppText>{term}</AppText>
              <AppText style={styles.current}>{current}</AppText>
            </View>
            <View style={layout.spread}>
              <AppText variant="small" color="faint">
                {before}
              </AppText>
              <AppText variant="small" color="faint">
                {moved}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  detail: { borderTopWidth: 1, borderColor: colors.border, paddingTop: space.sm },
  current: { fontWeight: '600' },
});
