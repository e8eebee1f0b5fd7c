import { useState } from 'react';
import { View } from 'react-native';
import { dateWithYear } from '../../lib/dayLabels';
import { kindColors } from '../../lib/theme';
import type { ChainStart } from '../../types/chain';
import type { Day } from '../../types/diary';
import { DayPickerDialog } from '../calendar/DayPickerDialog';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { RadioGroup, type RadioOption } from '../ui/RadioGroup';

interface Props extends ChainStart {
  targets: RadioOption<string>[];
  today: Day;
  onChange: (changes: Partial<ChainStart>) => void;
}

/** The day and the target behavior that a chain is linked to. Both are optional. */
export function ChainContext({ date, targetItemId, targets, today, onChange }: Props) {
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Panel>
      <AppText variant="row">Day</AppText>
      <View style={layout.spread}>
        <Button
          icon="calendar"
          title={date ? dateWithYear(date) : 'Choose a day'}
          onPress={() => setIsPicking(true)}
        />
        {date && (
          <Button
            look="link"
            color="secondary"
            title="Clear day"
            onPress={() => onChange({ date: null })}
          />
        )}
      </View>
      {!date && (
        <AppText variant="small" color="secondary">
          A chain needs a day to be included in a report.
        </AppText>
      )}
      <AppText variant="row">Target behavior</AppText>
      <RadioGroup
        name="Target behavior"
        color={kindColors.target}
        options={[{ value: null, title: 'None' }, ...targets]}
        selected={targetItemId}
        onSelect={(id) => onChange({ targetItemId: id })}
      />
      {isPicking && (
        <DayPickerDialog
          title="Day of the event"
          selected={date}
          latest={today}
          onPick={(day) => onChange({ date: day })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Panel>
  );
}
