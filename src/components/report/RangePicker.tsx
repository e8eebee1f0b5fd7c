import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { presetTitle, RANGE_PRESETS, type RangePreset } from '../../domain/report/rangeRules';
import { isRealDay } from '../../lib/days';
import { space } from '../../lib/theme';
import type { Day, DayRange } from '../../types/diary';
import { DayPickerDialog } from '../calendar/DayPickerDialog';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Message } from '../ui/Message';
import { RadioGroup } from '../ui/RadioGroup';
import { SHORT_ENTRY_MAX } from '../../lib/limits';

const PRESET_OPTIONS = RANGE_PRESETS.map((value) => ({ value, title: presetTitle(value) }));
const SIDE_TITLES = { start: 'Start date', end: 'End date' };

interface Props {
  preset: RangePreset;
  custom: DayRange;
  today: Day;
  problem: string | null;
  onPreset: (preset: RangePreset) => void;
  onCustom: (changes: Partial<DayRange>) => void;
}

export function RangePicker({ preset, custom, today, problem, onPreset, onCustom }: Props) {
  const [picking, setPicking] = useState<keyof DayRange | null>(null);
  return (
    <View style={layout.stack}>
      <RadioGroup
        name="Period"
        shape="chip"
        options={PRESET_OPTIONS}
        selected={preset}
        onSelect={onPreset}
      />
      {preset === 'custom' &&
        (['start', 'end'] as const).map((side) => (
          <View key={side} style={styles.side}>
            <View style={layout.fill}>
              <Field
                label={SIDE_TITLES[side]}
                placeholder="YYYY-MM-DD"
                keyboardType="numbers-and-punctuation"
                value={custom[side]}
                limit={SHORT_ENTRY_MAX}
                onChangeText={(text) => onCustom({ [side]: text })}
              />
            </View>
            <IconButton
              icon="calendar"
              spokenName={`Pick the ${side} on a calendar`}
              onPress={() => setPicking(side)}
            />
          </View>
        ))}
      <Message text={problem} />
      {picking && (
        <DayPickerDialog
          title={SIDE_TITLES[picking]}
          selected={isRealDay(custom[picking]) ? custom[picking] : null}
          latest={today}
          onPick={(day) => onCustom({ [picking]: day })}
          onClose={() => setPicking(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  side: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
});
