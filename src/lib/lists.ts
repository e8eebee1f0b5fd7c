export type Direction = 'up' | 'down';

/** Swaps an element with its neighbour. At either end the order stays as it is. */
export function moveOneStep<T>(list: readonly T[], index: number, direction: Direction): T[] {
  const moved = [...list];
  const target = direction === 'up' ? index - 1 : index + 1;
  if (index >= 0 && target >= 0 && target < list.length) {
    moved.splice(target, 0, ...moved.splice(index, 1));
  }
  return moved;
}

export function groupBy<T, Key>(list: readonly T[], keyOf: (element: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const element of list) {
    const key = keyOf(element);
    const group = groups.get(key);
    if (group) group.push(element);
    else groups.set(key, [element]);
  }
  return groups;
}

export function slicesOf<T>(list: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(list.length / size) }, (_, index) =>
    list.slice(index * size, (index + 1) * size),
  );
}

export function sumOf(numbers: readonly number[]): number {
  return numbers.reduce((sum, number) => sum + number, 0);
}
