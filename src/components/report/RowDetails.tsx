import { StyleSheet, View } from 'react-native';
import { NO_FIGURE } from '../../domain/report/figures';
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
        const comparison = Object.entries({ Before: previous, Change: change })
          .filter(([, figure]) => figure !== '' && figure !== NO_FIGURE)
          .map(([title, figure]) => `${title}: ${figure}`);
        return (
          <View
            key={term}
            accessible
            role="listitem"
            aria-label={[`${term}: ${current}`, ...comparison].join('. ')}
            style={styles.detail}
          >
            <View style={layout.spread}>
              <AppText>{term}</AppText>
              <AppText style={styles.current}>{current}</AppText>
            </View>
            <View style={layout.spread}>
              {comparison.map((words) => (
                <AppText key={words} variant="small" color="faint">
                  {words}
                </AppText>
              ))}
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
