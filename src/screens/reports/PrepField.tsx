import type { ComponentProps } from 'react';
import { Field } from '../../components/ui/Field';
import {
  PREP_TEXT_LIMITS,
  prepTextProblem,
  usePrepStore,
  type PrepText,
} from '../../store/prepStore';

interface Props extends Omit<ComponentProps<typeof Field>, 'value' | 'limit' | 'onChangeText'> {
  field: PrepText;
}

/** Only this follows the text, so a key re-renders nothing else. */
export function PrepField({ field, ...input }: Props) {
  const text = usePrepStore((state) => state.typed[field]);
  const write = usePrepStore((state) => state.write);
  return (
    <Field
      {...input}
      value={text}
      limit={PREP_TEXT_LIMITS[field]}
      problem={prepTextProblem(field, text)}
      onChangeText={(typed) => write(field, typed)}
    />
  );
}
