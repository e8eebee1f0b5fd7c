import type { Scale } from '../../domain/card/answerWording';
import type { ColorName } from '../../lib/theme';
import { RadioGroup } from '../ui/RadioGroup';

const MOST_IN_ONE_ROW = 6;

interface Props {
  name: string;
  scale: Scale;
  value: number | null;
  color: ColorName;
  onSelect: (value: number) => void;
}

export function ScaleRadios({ name, scale, value, color, onSelect }: Props) {
  const ends: Record<number, string> = { 0: `, ${scale.low}`, [scale.max]: `, ${scale.high}` };
  const options = Array.from({ length: scale.max + 1 }, (_, step) => ({
    value: step,
    title: String(step),
    spokenName: `${name}, ${step}${ends[step] ?? ''}`,
  }));
  const shape = options.length > MOST_IN_ONE_ROW ? 'quarterCell' : 'cell';
  return (
    <RadioGroup
      name={name}
      options={options}
      selected={value}
      shape={shape}
      color={color}
      onSelect={onSelect}
    />
  );
}
