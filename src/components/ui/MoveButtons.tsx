import type { Direction } from '../../lib/lists';
import { IconButton } from './IconButton';

interface Props {
  name: string;
  index: number;
  count: number;
  onMove: (direction: Direction) => void;
}

export function MoveButtons({ name, index, count, onMove }: Props) {
  return (
    <>
      <IconButton
        icon="arrow-up"
        spokenName={`Move ${name} up`}
        disabled={index === 0}
        onPress={() => onMove('up')}
      />
      <IconButton
        icon="arrow-down"
        spokenName={`Move ${name} down`}
        disabled={index === count - 1}
        onPress={() => onMove('down')}
      />
    </>
  );
}
