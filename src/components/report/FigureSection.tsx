import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { kindColors, space } from '../../lib/theme';
import type { ItemKind } from '../../types/diary';
import type { ReportDay, ReportSection } from '../../types/report';
import { AppText } from '../ui/AppText';
import type { ChartProps } from './DayChart';
import { DayScale } from './DayScale';
import { FigureRow } from './FigureRow';
import { useColumns } from './useColumns';

const FIGURE_TITLES: Record<ItemKind, string> = {
  target: 'Yes',
  urge: 'Average',
  emotion: 'Average',
  amount: 'Average',
  medication: 'Taken',
  skill: 'Used',
};

interface Props {
  section: ReportSection;
  days: ReportDay[];
  Chart: ComponentType<ChartProps>;
}

export function FigureSection({ section: { kind, title, rows }, days, Chart }: Props) {
  const columns = useColumns(days.length);
  const scale = <DayScale days={days} width={columns.daysWidth} />;
  // Each title sits in a text of the rows' size, by which the columns are measured.
  return (
    <View>
      <View style={[columns.line, styles.header]}>
        <AppText role="heading" aria-level={2} style={columns.name}>
          <AppText variant="section" color={kindColors[kind]}>
            {title}
          </AppText>
        </AppText>
        {!columns.daysAreBelow && scale}
        <View aria-hidden style={columns.figures}>
          {[FIGURE_TITLES[kind], 'Change'].map((words) => (
            <AppText key={words} style={columns.figure}>
              <AppText variant="caption" color="faint">
                {words}
              </AppText>
            </AppText>
          ))}
        </View>
        {columns.daysAreBelow && scale}
      </View>
      {rows.map((row) => (
        <FigureRow key={row.itemId} row={row} days={days} columns={columns} Chart={Chart} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingBottom: space.xs },
});
