import { View } from 'react-native';
import type { Direction } from '../../lib/lists';
import { Choice } from '../ui/Choice';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { MoveButtons } from '../ui/MoveButtons';

interface Props {
  index: number;
  count: number;
  isChangePoint: boolean;
  onToggleChangePoint: () => void;
  onMove: (direction: Direction) => void;
  onDelete: () => void;
}

export function LinkControls({ index, count, isChangePoint, ...on }: Props) {
  const name = `link ${index + 1}`;
  return (
    <View style={layout.spread}>
      <Choice
        role="checkbox"
        color="lavender"
        title="Change point"
        spokenName={`Change point at ${name}`}
        isChecked={isChangePoint}
        onPress={on.onToggleChangePoint}
      />
      <View style={layout.row}>
        <MoveButtons name={name} index={index} count={count} onMove={on.onMove} />
        <IconButton icon="trash-2" spokenName={`Delete ${name}`} onPress={on.onDelete} />
      </View>
    </View>
  );
}
