import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { monthAndDay } from '../../lib/dayLabels';
import { RATING_MAX } from '../../lib/limits';
import { colors, kindColors } from '../../lib/theme';
import type { Day } from '../../types/diary';
import type { Trend } from '../../types/report';
import { AppText } from '../ui/AppText';
import { unreachableProps } from '../ui/keyboardAccess';
import { layout } from '../ui/layout';

const HEIGHT = 110;
const AXIS_WIDTH = 20;
const END_SPACE = 10;

interface Props {
  trend: Trend;
  days: Day[];
}

function inWords({ title, values }: Trend, days: Day[]): string {
  const points = days.flatMap((day, index) =>
    values[index] === null ? [] : [`${monthAndDay(day)}: ${values[index]}`],
  );
  const gaps = points.length < days.length ? ' The other days have no answer.' : '';
  return `${title} by day. ${points.join(', ')}.${gaps}`;
}

export function TrendLine({ trend, days }: Props) {
  const [width, setWidth] = useState(0);
  const plotWidth = width - AXIS_WIDTH;
  const color = colors[kindColors[trend.kind]];
  const ticks = new Set([
    days[0],
    days.length % 2 === 1 || days.length > 14 ? days[days.length >> 1] : undefined,
    days[days.length - 1],
  ]);

  return (
    <View
      accessible
      role="img"
      aria-label={inWords(trend, days)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <AppText variant="row">{trend.title}</AppText>
      <View style={styles.plot} {...unreachableProps(true)}>
        {width > 0 && (
          <LineChart
            // Left to its defaults, the library invents values for the gaps.
            interpolateMissingValues={false}
            data={trend.values.map((value) => ({
              value: value ?? undefined,
              hideDataPoint: value === null,
            }))}
            maxValue={RATING_MAX}
            noOfSections={RATING_MAX}
            height={HEIGHT}
            width={plotWidth}
            spacing={(plotWidth - 2 * END_SPACE) / Math.max(1, days.length - 1)}
            initialSpacing={END_SPACE}
            endSpacing={0}
            disableScroll
            color={color}
            thickness={days.length > 30 ? 1 : 2}
            dataPointsColor={color}
            dataPointsRadius={days.length > 30 ? 2 : 4}
            rulesType="solid"
            rulesColor={colors.border}
            xAxisColor={colors.outline}
            yAxisThickness={0}
            yAxisLabelWidth={AXIS_WIDTH}
            yAxisTextStyle={styles.axisText}
          />
        )}
      </View>
      <View style={[layout.spread, styles.dates]}>
        {[...ticks].map(
          (day) =>
            day && (
              <AppText key={day} variant="small" color="faint">
                {monthAndDay(day)}
              </AppText>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT + 24, marginTop: 4, overflow: 'hidden', pointerEvents: 'none' },
  axisText: { color: colors.faint, fontSize: 11 },
  dates: { paddingLeft: AXIS_WIDTH },
});
