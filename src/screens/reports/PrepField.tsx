import { useState, type ComponentProps } from 'react';
import { Field } from '../../components/ui/Field';
import { PREP_TEXT_LIMITS, usePrepStore, type PrepText } from '../../store/prepStore';

interface Props extends Omit<ComponentProps<typeof Field>, 'value' | 'limit' | 'onChangeText'> {
  field: PrepText;
}

/** Only this follows the text, so a key re-renders nothing else. */
export function PrepField({ field, ...input }: Props) {
  const text = usePrepStore((state) => state[field]);
  const write = usePrepStore((state) => state.write);
  const [refused, setRefused] = useState({ at: text, problem: null as string | null });
  return (
    <Field
      {...input}
      value={text}
      limit={PREP_TEXT_LIMITS[field]}
      problem={refused.at === text ? refused.problem : null}
      onChangeText={(typed) => setRefused({ at: text, problem: write(field, typed) })}
    />
  );
}
