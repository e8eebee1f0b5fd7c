import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRealDay } from '../../lib/days';
import { SHORT_ENTRY_MAX } from '../../lib/limits';
import { space } from '../../lib/theme';
import type { Day, DayRange } from '../../types/diary';
import { DayPickerDialog } from '../calendar/DayPickerDialog';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';

const SIDE_TITLES = { start: 'Start date', end: 'End date' };

interface Props {
  /** As typed. */
  range: DayRange;
  today: Day;
  onChange: (changes: Partial<DayRange>) => void;
}

export function CustomDates({ range, today, onChange }: Props) {
  const [picking, setPicking] = useState<keyof DayRange | null>(null);
  return (
    <>
      {(['start', 'end'] as const).map((side) => (
        <View key={side} style={styles.side}>
          <View style={layout.fill}>
            <Field
              label={SIDE_TITLES[side]}
              placeholder="YYYY-MM-DD"
              keyboardType="numbers-and-punctuation"
              limit={SHORT_ENTRY_MAX}
              value={range[side]}
              onChangeText={(text) => onChange({ [side]: text })}
            />
          </View>
          <IconButton
            icon="calendar"
            spokenName={`Pick the ${side} on a calendar`}
            onPress={() => setPicking(side)}
          />
        </View>
      ))}
      {picking && (
        <DayPickerDialog
          title={SIDE_TITLES[picking]}
          selected={isRealDay(range[picking]) ? range[picking] : null}
          latest={today}
          onPick={(day) => onChange({ [picking]: day })}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  side: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
});
