import { StyleSheet, View } from 'react-native';
import { KIND_WORDS } from '../../domain/items/itemWording';
import { FIGURE_CAPTIONS } from '../../domain/report/figureWording';
import { colors, kindColors, space } from '../../lib/theme';
import type { ComparisonRow, ComparisonSection } from '../../types/report';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { Section } from '../ui/Section';

const COLUMNS = [
  ['current', 'This period'],
  ['previous', 'Previous'],
  ['delta', 'Change'],
] as const;

interface Props {
  section: ComparisonSection;
}

function figureRow(row: ComparisonRow) {
  const spoken = COLUMNS.map(([key, title]) =>
    `${title}: ${row[key].lead} ${row[key].detail}`.trim(),
  );
  return (
    <View
      key={row.itemId}
      accessible
      role="listitem"
      aria-label={[row.labelHistory ?? row.title, ...spoken].join('. ')}
      style={[layout.tight, styles.row]}
    >
      <AppText variant="row">{row.title}</AppText>
      {row.labelHistory !== null && (
        <AppText variant="small" color="faint">
          {row.labelHistory}
        </AppText>
      )}
      <View style={styles.columns}>
        {COLUMNS.map(([key]) => (
          <View key={key} style={styles[key]}>
            <AppText
              variant="row"
              color={key === 'current' ? kindColors[row.figures.kind] : 'text'}
            >
              {row[key].lead}
            </AppText>
            <AppText variant="small" color="secondary">
              {row[key].detail}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

export function ComparisonPanel({ section: { kind, rows } }: Props) {
  return (
    <Section title={KIND_WORDS[kind].title} hint={FIGURE_CAPTIONS[kind]} color={kindColors[kind]}>
      <Panel>
        <View aria-hidden style={styles.columns}>
          {COLUMNS.map(([key, title]) => (
            <AppText key={key} variant="small" color="faint" style={styles[key]}>
              {title}
            </AppText>
          ))}
        </View>
        <View role="list" style={layout.stack}>
          {rows.map(figureRow)}
        </View>
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderColor: colors.border, paddingTop: space.md },
  columns: { flexDirection: 'row', gap: space.sm },
  current: { flex: 5 },
  previous: { flex: 5 },
  delta: { flex: 3 },
});
