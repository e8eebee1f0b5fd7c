import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Message } from '../../components/ui/Message';
import { Panel } from '../../components/ui/Panel';
import { RadioGroup } from '../../components/ui/RadioGroup';
import { Section } from '../../components/ui/Section';
import { usePreferencesStore } from '../../store/preferencesStore';
import { useProStore } from '../../store/proStore';

const OUTCOME_OPTIONS = [
  { value: 'succeed', title: 'Succeed' } as const,
  { value: 'cancel', title: 'Cancel', spokenName: 'Cancel the purchase' } as const,
  { value: 'fail', title: 'Fail' } as const,
  { value: 'timeOut', title: 'Time out' } as const,
];

export function ProSection() {
  const isPro = usePreferencesStore((state) => state.proUnlocked);
  const isBusy = useProStore((state) => state.isBusy && !state.prompt);
  const outcome = useProStore((state) => state.localOutcome);
  const { offer, restorePurchase, setLocalOutcome } = useProStore.getState();

  return (
    <Section title="Pro" hint="One purchase. No subscription and no advertising.">
      <Panel>
        {isPro ? (
          <Message tone="done" text="Pro is unlocked." />
        ) : (
          <Button look="primary" title="Unlock Pro" onPress={() => offer('settings')} />
        )}
        <Button title="Restore purchase" isBusy={isBusy} onPress={restorePurchase} />
        <AppText variant="small" color="secondary">
          This version uses a test store, and no money is charged. The test store will:
        </AppText>
        <RadioGroup
          name="Test store outcome"
          color="lavender"
          options={OUTCOME_OPTIONS}
          selected={outcome}
          onSelect={setLocalOutcome}
        />
      </Panel>
    </Section>
  );
}
