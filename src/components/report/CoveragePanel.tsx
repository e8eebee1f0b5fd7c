import { StyleSheet, View } from 'react-native';
import { wordCoverage } from '../../domain/report/figureWording';
import { rangeWithYear } from '../../lib/dayLabels';
import type { Report } from '../../types/report';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';

interface Props {
  report: Report;
}

export function CoveragePanel({
  report: { current, previous, coverageChange, coverageNote },
}: Props) {
  const drafts = current.draftDays.length;
  const counts = [
    [current.logged, 'logged'],
    [current.missingDays.length, 'missing'],
    [drafts, drafts === 1 ? 'draft' : 'drafts'],
  ] as const;
  const remarks = [
    `Previous period, ${rangeWithYear(previous)}: ${wordCoverage(previous)}.`,
    `Change: ${coverageChange}.`,
    coverageNote,
  ];
  return (
    <Panel>
      <AppText variant="row">{rangeWithYear(current)}</AppText>
      <View style={layout.wrap}>
        {counts.map(([count, word]) => (
          <AppText key={word} color="secondary" style={styles.count}>
            <AppText variant="title" style={styles.number}>
              {count}
            </AppText>{' '}
            {word}
          </AppText>
        ))}
      </View>
      <View style={layout.tight}>
        {remarks.map(
          (remark) =>
            remark && (
              <AppText key={remark} variant="small" color="secondary">
                {remark}
              </AppText>
            ),
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, lineHeight: 32 },
  number: { lineHeight: 32 },
});
