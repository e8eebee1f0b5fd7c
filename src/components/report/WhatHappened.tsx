import { StyleSheet, View } from 'react-native';
import { rangeWithYear } from '../../lib/dayLabels';
import { colors, kindColors, space, type ColorName } from '../../lib/theme';
import type { Emphasis, Headline, HeadlineLine, Report } from '../../types/report';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';

const INKS: Record<Emphasis, ColorName> = {
  quiet: 'secondary',
  plain: 'text',
  strong: 'text',
  flagged: 'text',
};

function group(title: string, color: ColorName, lines: HeadlineLine[]) {
  if (lines.length === 0) return null;
  return (
    <View>
      <AppText aria-hidden variant="small" color={color} style={styles.groupTitle}>
        {title}
      </AppText>
      <View role="list" aria-label={title}>
        {lines.map(({ itemId, title, text, emphasis }) => {
          const weight = emphasis === 'flagged' && styles.flagged;
          return (
            <View
              key={itemId}
              accessible
              role="listitem"
              aria-label={`${title}: ${text}`}
              style={layout.spread}
            >
              <AppText color={INKS[emphasis]} style={weight}>
                {title}
              </AppText>
              <AppText color={INKS[emphasis]} style={[styles.answer, weight]}>
                {text}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

interface PanelProps {
  title: string;
  aside: string;
  headline: Headline;
  isOutlined?: boolean;
}

function HeadlinePanel({ title, aside, headline, isOutlined }: PanelProps) {
  return (
    <Panel style={[styles.panel, isOutlined && styles.outlined]}>
      <View style={layout.spread}>
        <AppText role="heading" aria-level={2} variant="row">
          {title}
        </AppText>
        <AppText variant="small" color="secondary">
          {aside}
        </AppText>
      </View>
      {group('Behaviors', kindColors.target, headline.behaviors)}
      {group('Highest urges', kindColors.urge, headline.urges)}
    </Panel>
  );
}

interface Props {
  report: Report;
}

export function WhatHappened({ report: { earlier, headline, current } }: Props) {
  return (
    <>
      {earlier && (
        <HeadlinePanel
          title="Earlier in the last week"
          aside={earlier.dates}
          headline={earlier}
          isOutlined
        />
      )}
      <HeadlinePanel title={rangeWithYear(current)} aside={current.text} headline={headline} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm },
  outlined: { borderColor: colors.outline },
  groupTitle: { fontWeight: '600' },
  answer: { flexGrow: 1, textAlign: 'right' },
  flagged: { fontWeight: '700' },
});
