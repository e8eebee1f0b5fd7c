import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { gapWords } from '../../domain/history/historyRules';
import { space } from '../../lib/theme';
import type { Day, DayRange } from '../../types/diary';
import { DayPickerDialog } from '../calendar/DayPickerDialog';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Tap } from '../ui/Tap';

interface Props {
  range: DayRange;
  today: Day;
  onOpen: (date: Day) => void;
}

/** A run of missing days. One day opens at once, and more are picked from a calendar. */
export function GapRow({ range, today, onOpen }: Props) {
  const [isPicking, setIsPicking] = useState(false);
  const words = gapWords(range, today);
  return (
    <View>
      <Tap
        aria-label={`${words}. Fill in`}
        onPress={() => (range.start === range.end ? onOpen(range.end) : setIsPicking(true))}
        style={[layout.row, styles.row]}
      >
        <AppText variant="small" color="faint" style={layout.fill}>
          {words}
        </AppText>
        <Icon name="plus" color="faint" />
      </Tap>
      {isPicking && (
        <DayPickerDialog
          title="Fill in a day"
          selected={null}
          earliest={range.start}
          latest={range.end}
          onPick={onOpen}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // In line with the text inside the bordered rows around it.
  row: { paddingHorizontal: space.md + 1, marginVertical: -space.xs },
});
