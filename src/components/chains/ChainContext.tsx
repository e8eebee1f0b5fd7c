import { useState } from 'react';
import { View } from 'react-native';
import { targetLabel } from '../../domain/chains/chainRules';
import { dateWithYear } from '../../lib/dayLabels';
import { kindColors } from '../../lib/theme';
import type { ChainForm, StoredChain } from '../../types/chain';
import type { Day, Item } from '../../types/diary';
import { DayPickerDialog } from '../calendar/DayPickerDialog';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { RadioGroup } from '../ui/RadioGroup';

interface Props {
  form: ChainForm;
  stored: StoredChain | null;
  items: Item[];
  today: Day;
  onChange: (changes: Partial<ChainForm>) => void;
}

/** The day and the target behavior that a chain is linked to. Both are optional. */
export function ChainContext({ form, stored, items, today, onChange }: Props) {
  const [isPicking, setIsPicking] = useState(false);
  const linkedIds = [form.targetItemId, stored?.targetItemId];
  const targets = items
    .filter((item) => item.kind === 'target' && (!item.archived || linkedIds.includes(item.id)))
    .map((item) => ({ value: item.id, title: targetLabel(item, stored) }));

  return (
    <Panel>
      <AppText variant="row">Day</AppText>
      <View style={layout.spread}>
        <Button
          icon="calendar"
          title={form.date ? dateWithYear(form.date) : 'Choose a day'}
          onPress={() => setIsPicking(true)}
        />
        {form.date && (
          <Button
            look="link"
            color="secondary"
            title="Clear day"
            onPress={() => onChange({ date: null })}
          />
        )}
      </View>
      {!form.date && (
        <AppText variant="small" color="secondary">
          A chain needs a day to be included in a report.
        </AppText>
      )}
      <AppText variant="row">Target behavior</AppText>
      <RadioGroup
        name="Target behavior"
        shape="chip"
        color={kindColors.target}
        options={[{ value: null, title: 'None' }, ...targets]}
        selected={form.targetItemId}
        onSelect={(targetItemId) => onChange({ targetItemId })}
      />
      {isPicking && (
        <DayPickerDialog
          title="Day of the event"
          selected={form.date}
          latest={today}
          onPick={(date) => onChange({ date })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Panel>
  );
}
