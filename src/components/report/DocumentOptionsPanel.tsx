import { chainTitle } from '../../domain/chains/chainWording';
import { monthAndDay } from '../../lib/dayLabels';
import type { StoredChain } from '../../types/chain';
import type { DocumentOptions } from '../../types/report';
import { AppText } from '../ui/AppText';
import { Field } from '../ui/Field';
import { Panel } from '../ui/Panel';
import { SwitchRow } from '../ui/SwitchRow';
import { REPORT_NAME_MAX, TOPIC_MAX } from '../../lib/limits';

interface Props {
  options: DocumentOptions;
  chains: StoredChain[];
  onChange: (changes: Partial<DocumentOptions>) => void;
}

export function DocumentOptionsPanel({ options, chains, onChange }: Props) {
  return (
    <Panel>
      <Field
        label="Name or initials"
        placeholder="Optional"
        value={options.name}
        limit={REPORT_NAME_MAX}
        onChangeText={(name) => onChange({ name })}
      />
      <Field
        label="To talk about"
        placeholder="Optional"
        multiline
        value={options.topic}
        limit={TOPIC_MAX}
        onChangeText={(topic) => onChange({ topic })}
      />
      <SwitchRow
        title="Include notes"
        isOn={options.includeNotes}
        onChange={(includeNotes) => onChange({ includeNotes })}
      />
      <SwitchRow
        title="Include chains"
        hint={`${chains.length} completed in this period`}
        isOn={options.includeChains}
        onChange={(includeChains) => onChange({ includeChains })}
      />
      {options.includeChains &&
        chains.map((chain) => (
          <AppText key={chain.id} color="secondary">
            {chain.date && monthAndDay(chain.date)}: {chainTitle(chain)}
          </AppText>
        ))}
    </Panel>
  );
}
