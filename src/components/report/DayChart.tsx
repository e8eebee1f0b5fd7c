import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { dayNumber, monthAndDay, shortWeekday } from '../../lib/dayLabels';
import { colors, kindColors, space } from '../../lib/theme';
import type { ReportDay, ReportRow } from '../../types/report';
import { AppText } from '../ui/AppText';
import { unreachableProps } from '../ui/keyboardAccess';
import { DayScale, LABELLED_DAYS_MAX } from './DayScale';

const STEP_HEIGHT_MAX = 36;
const PLOT_HEIGHT_MAX = 120;
const HEADROOM = 10;
const BAR_WIDTH_MAX = 24;
const ZERO_HEIGHT = 3;
const LABEL_SIZE = 11;
const LETTER_EMS = 0.6;

const emsOfLongest = (texts: string[]) =>
  LETTER_EMS * Math.max(...texts.map((text) => text.length));

export interface ChartProps {
  row: ReportRow;
  days: ReportDay[];
  width: number;
}

function inWords({ title, cells }: ReportRow, days: ReportDay[]): string {
  const answers = cells.flatMap(({ level, spoken }, index) =>
    level === null ? [] : [`${monthAndDay(days[index]!.date)}: ${spoken}.`],
  );
  const gaps = answers.length < days.length ? ['No answer on the other days.'] : [];
  return [
    `${title} by day.`,
    ...(answers.length > 0 ? [...answers, ...gaps] : ['No answers.']),
  ].join(' ');
}

/** Bars, which the library draws as views. Its lines are SVG, where a phone cuts a point at 0 in half. */
export const DayChart = memo(function DayChart({ row, days, width }: ChartProps) {
  const { ticks, max, caption } = row.axis;
  const steps = ticks.length - 1;
  const height = Math.min(PLOT_HEIGHT_MAX, steps * STEP_HEIGHT_MAX);
  const axisWidth = space.md + LABEL_SIZE * emsOfLongest(ticks);
  const plotWidth = width - axisWidth;
  const dayWidth = plotWidth / days.length;
  const barWidth = Math.min(BAR_WIDTH_MAX, dayWidth * 0.7);
  const halfGap = (dayWidth - barWidth) / 2;
  const answers = row.cells.map((cell) => cell.text);
  const fontSize = Math.min(LABEL_SIZE, dayWidth / emsOfLongest(answers));

  // The library has no gaps: every day gets the stub that marks a 0, so a gap's is made invisible.
  const bars = row.cells.map(({ level }) => ({
    value: level ?? 0,
    frontColor:
      level === null ? 'transparent' : colors[level === 0 ? 'secondary' : kindColors[row.kind]],
  }));

  return (
    <View accessible role="img" aria-label={inWords(row, days)}>
      <AppText variant="small" color="faint">
        {caption}
      </AppText>
      <View aria-hidden style={styles.drawing} {...unreachableProps(true)}>
        <View style={{ height: height + HEADROOM + space.md }}>
          <BarChart
            data={bars}
            maxValue={max}
            noOfSections={steps}
            // Left to itself, it labels a narrow spread of values 0.0 to 5.0.
            yAxisLabelTexts={ticks}
            height={height}
            yAxisExtraHeight={HEADROOM}
            minHeight={ZERO_HEIGHT}
            width={plotWidth - halfGap}
            barWidth={barWidth}
            spacing={2 * halfGap}
            // A browser would apply this twice and a phone once, so the axis makes the room.
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={barWidth / 6}
            barBorderTopRightRadius={barWidth / 6}
            disableScroll
            disablePress
            allowFontScaling={false}
            rulesType="solid"
            rulesColor={colors.border}
            xAxisColor={colors.border}
            yAxisThickness={0}
            yAxisLabelWidth={axisWidth + halfGap}
            yAxisTextStyle={styles.label}
          />
        </View>
        <View style={[styles.days, { marginLeft: axisWidth }]}>
          {days.length > LABELLED_DAYS_MAX ? (
            <DayScale days={days} width={plotWidth} />
          ) : (
            days.map(({ date }, index) => (
              <Text key={date} allowFontScaling={false} style={[styles.label, styles.day]}>
                {shortWeekday(date)}
                {'\n'}
                {dayNumber(date)}
                {'\n'}
                <Text style={[styles.answer, { fontSize }]}>{answers[index]}</Text>
              </Text>
            ))
          )}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  drawing: { overflow: 'hidden', pointerEvents: 'none' },
  label: { color: colors.faint, fontSize: LABEL_SIZE },
  days: { flexDirection: 'row' },
  day: { flex: 1, textAlign: 'center', lineHeight: 14 },
  answer: { color: colors.text, fontWeight: '600' },
});
