import { StyleSheet, View } from 'react-native';
import { shortRange } from '../../lib/dayLabels';
import { colors, kindColors, space, type ColorName } from '../../lib/theme';
import type { Headline, HeadlineLine, Report } from '../../types/report';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';

function finding({ itemId, title, text, emphasis }: HeadlineLine) {
  const color = emphasis === 'quiet' ? 'secondary' : 'text';
  const look = [styles.line, emphasis === 'flagged' && styles.flagged];
  return (
    <View
      key={itemId}
      accessible
      role="listitem"
      aria-label={`${title}: ${text}`}
      style={layout.spread}
    >
      <AppText color={color} style={look}>
        {title}
      </AppText>
      <AppText color={color} style={[look, styles.answer]}>
        {text}
      </AppText>
    </View>
  );
}

function findings(title: string, color: ColorName, lines: HeadlineLine[]) {
  if (lines.length === 0) return null;
  return (
    <View>
      <AppText variant="caption" color={color} style={styles.groupTitle}>
        {title}
      </AppText>
      <View role="list">{lines.map(finding)}</View>
    </View>
  );
}

function span(title: string, aside: string, { behaviors, urges }: Headline) {
  return (
    <>
      <View style={layout.spread}>
        <AppText role="heading" aria-level={2} variant="row">
          {title}
        </AppText>
        <AppText variant="small" color="secondary">
          {aside}
        </AppText>
      </View>
      {findings('Behaviors', kindColors.target, behaviors)}
      {findings('Highest urges', kindColors.urge, urges)}
    </>
  );
}

interface Props {
  report: Report;
}

export function WhatHappened({ report: { earlier, headline, current } }: Props) {
  return (
    <Panel style={styles.panel}>
      {earlier && span('Earlier in the last week', earlier.dates, earlier)}
      {earlier && <View style={styles.rule} />}
      {span(shortRange(current), current.text, headline)}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xs },
  rule: { height: 1, marginVertical: space.xs, backgroundColor: colors.outline },
  groupTitle: { fontWeight: '600' },
  line: { lineHeight: 18 },
  answer: { flexGrow: 1, textAlign: 'right' },
  flagged: { fontWeight: '700' },
});
