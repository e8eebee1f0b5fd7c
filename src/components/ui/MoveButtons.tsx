import type { Direction } from '../../lib/lists';
import { IconButton } from './IconButton';

interface Props {
  name: string;
  index: number;
  count: number;
  /** Quick taps call it again before the next render, so it must find its row by id. */
  onMove: (direction: Direction) => void;
}

export function MoveButtons({ name, index, count, onMove }: Props) {
  return (
    <>
      <IconButton
        icon="arrow-up"
        quickRepeat="follow"
        spokenName={`Move ${name} up`}
        disabled={index === 0}
        onPress={() => onMove('up')}
      />
      <IconButton
        icon="arrow-down"
        quickRepeat="follow"
        spokenName={`Move ${name} down`}
        disabled={index === count - 1}
        onPress={() => onMove('down')}
      />
    </>
  );
}
