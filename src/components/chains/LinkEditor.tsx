import { View } from 'react-native';
import { linkProblem } from '../../domain/chains/chainRules';
import { CHAIN_LINK_MAX } from '../../lib/limits';
import type { Direction } from '../../lib/lists';
import { Choice } from '../ui/Choice';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { MoveButtons } from '../ui/MoveButtons';
import { Panel } from '../ui/Panel';

interface Props {
  text: string;
  index: number;
  count: number;
  isChangePoint: boolean;
  onChangeText: (text: string) => void;
  onToggleChangePoint: () => void;
  onMove: (direction: Direction) => void;
  onDelete: () => void;
}

export function LinkEditor({ text, index, count, isChangePoint, ...on }: Props) {
  const name = `link ${index + 1}`;
  return (
    <Panel>
      <Field
        label={`Link ${index + 1}`}
        multiline
        value={text}
        limit={CHAIN_LINK_MAX}
        problem={linkProblem(text, index)}
        onChangeText={on.onChangeText}
      />
      <View style={layout.spread}>
        <Choice
          role="checkbox"
          shape="chip"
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
    </Panel>
  );
}
