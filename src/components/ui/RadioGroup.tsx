import { StyleSheet, View } from 'react-native';
import { space, type ColorName } from '../../lib/theme';
import { Choice, type ChoiceShape } from './Choice';

export interface RadioOption<Value> {
  value: Value;
  title: string;
  spokenName?: string;
}

interface Props<Value> {
  name: string;
  options: RadioOption<Value>[];
  selected: Value | null;
  shape: ChoiceShape;
  color?: ColorName;
  onSelect: (value: Value) => void;
}

export function RadioGroup<Value>({
  name,
  options,
  selected,
  shape,
  color,
  onSelect,
}: Props<Value>) {
  const selectedIndex = options.findIndex((option) => option.value === selected);
  return (
    <View
      role="radiogroup"
      aria-label={name}
      style={[styles.group, shape === 'chip' && styles.chips]}
    >
      {options.map(({ value, title, spokenName }, index) => (
        <Choice
          key={String(value)}
          role="radio"
          shape={shape}
          title={title}
          spokenName={spokenName}
          color={color}
          isChecked={index === selectedIndex}
          isTabStop={index === Math.max(0, selectedIndex)}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chips: { gap: space.sm },
});
