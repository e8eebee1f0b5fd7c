import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayMark } from '../../domain/history/historyRules';
import { dayNumber, fullDate, monthName, shortWeekday } from '../../lib/dayLabels';
import { daysIn, mondayOf, monthOf } from '../../lib/days';
import { slicesOf } from '../../lib/lists';
import { colors, radius, TOUCH_SIZE } from '../../lib/theme';
import type { Day } from '../../types/diary';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { MARKS } from '../ui/StatusBadge';
import { Tap } from '../ui/Tap';
import { useAnnouncement } from '../ui/useAnnouncement';

/** Seven columns leave no room for the largest text. */
const GRID_TEXT_SCALE_MAX = 1.5;
/** Any larger and the longest month takes two lines on a small phone. */
const TITLE_SCALE_MAX = 1.35;
const WEEKS_MAX = 6;

interface Props {
  /** Any day of the month to show. */
  month: Day;
  highlighted: Day | null;
  earliest: Day | null;
  latest: Day;
  /** Keeps room for six weeks. A centred dialog that changed height would move the arrows. */
  keepsHeight?: boolean;
  markOf?: (day: Day) => DayMark | null;
  onMonthChange: (month: Day) => void;
  onPick: (day: Day) => void;
}

export function MonthCalendar({
  month,
  highlighted,
  earliest,
  latest,
  keepsHeight = false,
  markOf,
  onMonthChange,
  onPick,
}: Props) {
  const { start, end } = monthOf(month);
  const weeks = slicesOf(daysIn({ start: mondayOf(start), end }), 7);
  const [hasStepped, setHasStepped] = useState(false);
  useAnnouncement(hasStepped ? monthName(start) : null);

  function step(by: number) {
    setHasStepped(true);
    onMonthChange(monthOf(month, by).start);
  }

  function dayCell(day: Day | undefined, column: number) {
    if (!day || day < start) return <View key={column} style={styles.cell} />;
    const mark = markOf?.(day);
    const isHighlighted = day === highlighted;
    return (
      <Tap
        key={column}
        aria-label={mark ? `${fullDate(day)}, ${MARKS[mark].word}` : fullDate(day)}
        disabled={day > latest || (earliest !== null && day < earliest)}
        onPress={() => onPick(day)}
        style={[styles.cell, isHighlighted && styles.highlighted]}
      >
        <AppText
          variant={isHighlighted ? 'row' : 'body'}
          maxFontSizeMultiplier={GRID_TEXT_SCALE_MAX}
        >
          {dayNumber(day)}
        </AppText>
        {markOf && (
          <View style={styles.mark}>
            {mark && <Icon name={MARKS[mark].icon} color={MARKS[mark].color} size={14} />}
          </View>
        )}
      </Tap>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          quickRepeat="here"
          spokenName="Previous month"
          disabled={earliest !== null && start <= earliest}
          onPress={() => step(-1)}
        />
        <View style={styles.title}>
          <AppText
            variant="row"
            aria-live="polite"
            maxFontSizeMultiplier={TITLE_SCALE_MAX}
            style={layout.centredText}
          >
            {monthName(start)}
          </AppText>
        </View>
        <IconButton
          icon="chevron-right"
          quickRepeat="here"
          spokenName="Next month"
          disabled={end >= latest}
          onPress={() => step(1)}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((day) => (
          <AppText
            key={day}
            variant="small"
            color="faint"
            maxFontSizeMultiplier={GRID_TEXT_SCALE_MAX}
            style={[layout.fill, layout.centredText]}
          >
            {shortWeekday(day)[0]}
          </AppText>
        ))}
      </View>
      {Array.from({ length: keepsHeight ? WEEKS_MAX : weeks.length }, (_, row) => (
        <View key={row} style={styles.week}>
          {Array.from({ length: 7 }, (_, column) => dayCell(weeks[row]?.[column], column))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  title: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  week: { flexDirection: 'row' },
  cell: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.input },
  mark: { height: 16 },
});
