import { useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { KIND_WORDS } from '../../domain/items/itemWording';
import { colors, kindColors, space } from '../../lib/theme';
import type { Figure, ReportDay, ReportRow } from '../../types/report';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';
import { Tap } from '../ui/Tap';
import type { ChartProps } from './DayChart';
import { DayMarks } from './DayMarks';
import { RowDetails } from './RowDetails';
import type { Columns } from './useColumns';

/** A longer word would break in the name's column, so it takes the whole line. */
const LONG_WORD = /[^\s-]{13}/;
const PANEL_INSET = 2 * (space.md + 1);

interface Props {
  row: ReportRow;
  days: ReportDay[];
  columns: Columns;
  Chart: ComponentType<ChartProps>;
}

export function FigureRow({ row, days, columns, Chart }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, kind, current, change } = row;
  const hasLongWord = LONG_WORD.test(title);
  const marks = <DayMarks row={row} width={columns.daysWidth} />;
  const figure = ({ lead, rest }: Figure) => (
    <AppText style={[columns.figure, styles.number]}>
      {lead}
      {rest !== '' && <AppText color="faint"> {rest}</AppText>}
    </AppText>
  );

  return (
    <>
      <Tap
        aria-label={`${title}, ${KIND_WORDS[kind].one}: ${current.spoken}. Change: ${change.spoken}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={[columns.line, styles.row, (columns.daysAreBelow || hasLongWord) && styles.twoLines]}
      >
        <AppText
          variant="item"
          color={isOpen ? kindColors[kind] : 'text'}
          style={[columns.name, hasLongWord && styles.wholeLine]}
        >
          {title}
        </AppText>
        {!columns.daysAreBelow && marks}
        <View style={columns.figures}>
          {figure(current)}
          {figure(change)}
        </View>
        {columns.daysAreBelow && marks}
      </Tap>
      {isOpen && (
        <Panel style={styles.opened}>
          <Chart row={row} days={days} width={columns.pageWidth - PANEL_INSET} />
          <RowDetails details={row.details} />
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    alignContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    paddingVertical: 1,
  },
  twoLines: { paddingVertical: 6, rowGap: 2 },
  wholeLine: { flexBasis: '100%' },
  number: { fontVariant: ['tabular-nums'] },
  opened: { marginBottom: space.md },
});
