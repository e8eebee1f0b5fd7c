import { View } from 'react-native';
import type { ColorName } from '../../lib/theme';
import { Choice } from './Choice';
import { layout } from './layout';

export interface RadioOption<Value> {
  value: Value;
  title: string;
  spokenName?: string;
}

interface Props<Value> {
  name: string;
  options: RadioOption<Value>[];
  selected: Value | null;
  color?: ColorName;
  onSelect: (value: Value) => void;
}

export function RadioGroup<Value>({ name, options, selected, color, onSelect }: Props<Value>) {
  const selectedIndex = options.findIndex((option) => option.value === selected);
  return (
    <View role="radiogroup" aria-label={name} collapsable={false} style={layout.wrap}>
      {options.map(({ value, ...words }, index) => (
        <Choice
          key={String(value)}
          role="radio"
          {...words}
          color={color}
          isChecked={index === selectedIndex}
          isTabStop={index === Math.max(0, selectedIndex)}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}
