import { ChainContext } from '../../components/chains/ChainContext';
import { Field } from '../../components/ui/Field';
import { targetChoices, textLimit, textProblem } from '../../domain/chains/chainRules';
import { CHAIN_TEXT_TITLES, type ChainText } from '../../domain/chains/chainWording';
import { changeChain, useChainStore } from '../../store/chainStore';
import { useClockStore } from '../../store/clockStore';
import { useItemStore } from '../../store/itemStore';

// Each of these follows its own part of the form, so a key draws one field and nothing else.

const PROMPTS: Record<ChainText, string> = {
  title: 'What happened?',
  vulnerabilities: 'What made the day harder?',
  promptingEvent: 'What set it off?',
  consequences: 'What followed, then and later?',
  solutionSkills: 'Which skills would you try?',
  differentResponse: 'What would you do next time?',
};

export function ChainTextField({ chainId, name }: { chainId: string; name: ChainText }) {
  const text = useChainStore((state) => state.open[chainId]?.form[name] ?? '');
  const stored = useChainStore((state) => state.open[chainId]?.stored ?? null);
  const limit = textLimit(name, stored);
  return (
    <Field
      label={CHAIN_TEXT_TITLES[name]}
      placeholder={PROMPTS[name]}
      multiline={name !== 'title'}
      value={text}
      limit={limit}
      problem={textProblem(name, text, limit)}
      onChangeText={(typed) => changeChain(chainId, { [name]: typed })}
    />
  );
}

export function ChainDayAndBehavior({ chainId }: { chainId: string }) {
  const date = useChainStore((state) => state.open[chainId]?.form.date ?? null);
  const targetId = useChainStore((state) => state.open[chainId]?.form.targetItemId ?? null);
  const firstTargetId = useChainStore((state) => state.open[chainId]?.baseline.targetItemId);
  const stored = useChainStore((state) => state.open[chainId]?.stored ?? null);
  const items = useItemStore((state) => state.items);
  const today = useClockStore((state) => state.today);
  return (
    <ChainContext
      date={date}
      targetItemId={targetId}
      targets={targetChoices(items, [targetId, firstTargetId], stored)}
      today={today}
      onChange={(changes) => changeChain(chainId, changes)}
    />
  );
}
