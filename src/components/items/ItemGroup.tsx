import { View } from 'react-native';
import type { Direction } from '../../lib/lists';
import type { Item } from '../../types/diary';
import { Button } from '../ui/Button';
import { MoveButtons } from '../ui/MoveButtons';
import { panelStyles } from '../ui/Panel';
import { ItemRow } from './ItemRow';

interface Props {
  items: Item[];
  /** Shows arrows in place of Archive. */
  isReordering: boolean;
  onEditName: (item: Item) => void;
  onArchive: (item: Item) => void;
  onMove: (item: Item, direction: Direction) => void;
}

/** Active items that move among each other. */
export function ItemGroup({ items, isReordering, onEditName, onArchive, onMove }: Props) {
  return (
    <View style={panelStyles.surface}>
      {items.map((item, index) => (
        <ItemRow
          key={item.id}
          label={item.label}
          isFirst={index === 0}
          onEditName={isReordering ? undefined : () => onEditName(item)}
        >
          {isReordering ? (
            <MoveButtons
              name={item.label}
              index={index}
              count={items.length}
              onMove={(direction) => onMove(item, direction)}
            />
          ) : (
            <Button
              look="link"
              color="faint"
              title="Archive"
              spokenName={`Archive ${item.label}`}
              onPress={() => onArchive(item)}
            />
          )}
        </ItemRow>
      ))}
    </View>
  );
}
