import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FREE_LIMIT_WORDS } from '../../domain/access/accessRules';
import { dateWithYear, fullDate, weekdayName } from '../../lib/dayLabels';
import { shiftDay } from '../../lib/days';
import type { Day } from '../../types/diary';
import { DayPickerDialog } from '../calendar/DayPickerDialog';
import { AppText } from '../ui/AppText';
import { Heading } from '../ui/Heading';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Tap } from '../ui/Tap';

interface Props {
  date: Day;
  today: Day;
  earliest: Day | null;
  onChange: (date: Day) => void;
}

export function DateStepper({ date, today, earliest, onChange }: Props) {
  const [isPicking, setIsPicking] = useState(false);
  const nearby = { [today]: 'Today', [shiftDay(today, -1)]: 'Yesterday' }[date];
  return (
    <View style={layout.spread}>
      <Tap
        aria-label={`Choose a date. Showing ${fullDate(date)}`}
        onPress={() => setIsPicking(true)}
        style={styles.date}
      >
        <Heading variant="title">{weekdayName(date)}</Heading>
        <View style={layout.row}>
          <AppText variant="row" color="secondary">
            {nearby ? `${nearby}, ${dateWithYear(date)}` : dateWithYear(date)}
          </AppText>
          <Icon name="calendar" color="accent" size={18} />
        </View>
      </Tap>
      <View style={styles.arrows}>
        <IconButton
          icon="chevron-left"
          spokenName="Previous day"
          disabled={earliest !== null && date <= earliest}
          onPress={() => onChange(shiftDay(date, -1))}
        />
        <IconButton
          icon="chevron-right"
          spokenName="Next day"
          disabled={date >= today}
          onPress={() => onChange(shiftDay(date, 1))}
        />
      </View>
      {isPicking && (
        <DayPickerDialog
          title="Choose a day"
          selected={date}
          earliest={earliest}
          latest={today}
          footnote={earliest && FREE_LIMIT_WORDS.history}
          onPick={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  date: { maxWidth: '100%', gap: 2 },
  arrows: { flexDirection: 'row' },
});
