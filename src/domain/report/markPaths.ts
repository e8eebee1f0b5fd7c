import type { DayCell } from '../../types/report';

export type Marked = Pick<DayCell, 'mark' | 'level' | 'emphasis'>;

/** SVG path data by how it is painted. Any may be empty. */
interface MarkPaths {
  /** Filled: what is ordinary. */
  soft: string;
  /** Filled: what stands out. */
  solid: string;
  /** Stroked. */
  outline: string;
}

const BAR_WIDTH_MAX = 12;
const DOT_WIDTH_MAX = 8;
const BAR_HEIGHT_MIN = 2;

const short = (length: number) => Math.round(length * 10) / 10;

let last = { count: 0, width: 0, starts: [] as string[] };

/** Every shape is drawn from the middle of its day's top edge. Row after row asks for the same. */
function dayStarts(count: number, width: number): string[] {
  if (last.count !== count || last.width !== width) {
    const start = (_: unknown, day: number) => `M${short(((day + 0.5) * width) / count)} 0`;
    last = { count, width, starts: Array.from({ length: count }, start) };
  }
  return last.starts;
}

function bar(width: number, height: number, rowHeight: number): string {
  return `m${-width / 2} ${rowHeight}v${-short(height)}h${width}V${rowHeight}z`;
}

/** A circle, drawn out to a capsule where the days are too narrow to show one. */
function capsule(width: number, height: number, rowHeight: number, part?: 'lowerHalf'): string {
  const radius = width / 2;
  const straight = short(Math.max(0, height - width) / 2);
  const arc = `a${radius} ${radius} 0 0 0`;
  const lower = `m${-radius} ${rowHeight / 2}v${straight}${arc} ${width} 0v${-straight}`;
  return part ? `${lower}z` : `${lower}v${-straight}${arc} ${-width} 0z`;
}

/** A row's days as marks, evenly spaced across `width`. A bar at `max` is `height` tall. */
export function markPaths(cells: Marked[], max: number, width: number, height: number): MarkPaths {
  const step = width / cells.length;
  const barWidth = short(Math.min(BAR_WIDTH_MAX, step * 0.75));
  const dotWidth = short(Math.min(DOT_WIDTH_MAX, step * 0.85));
  const ring = (part?: 'lowerHalf') => capsule(short(dotWidth - 0.8), DOT_WIDTH_MAX, height, part);

  function shapesOf({ mark, level, emphasis }: Marked): Partial<MarkPaths> {
    const standsOut = emphasis === 'strong' || emphasis === 'flagged';
    switch (mark) {
      case 'none':
        return {};
      case 'dash':
        return { soft: bar(barWidth, 0.8, height) };
      case 'bar': {
        const shape = bar(barWidth, Math.max(BAR_HEIGHT_MIN, (height * level!) / max), height);
        return standsOut ? { solid: shape } : { soft: shape };
      }
      case 'dot':
        return standsOut
          ? { solid: capsule(dotWidth, DOT_WIDTH_MAX, height) }
          : { soft: capsule(Math.min(5, dotWidth), 0, height) };
      case 'halfRing':
        return { outline: ring(), solid: ring('lowerHalf') };
      case 'ring':
        return { outline: ring() };
    }
  }

  const starts = dayStarts(cells.length, width);
  const known = new Map<Marked, Partial<MarkPaths>>();
  const paths = { soft: '', solid: '', outline: '' };
  cells.forEach((cell, index) => {
    if (cell.mark === 'none') return;
    let shapes = known.get(cell);
    if (!shapes) known.set(cell, (shapes = shapesOf(cell)));
    const start = starts[index]!;
    if (shapes.soft) paths.soft += start + shapes.soft;
    if (shapes.solid) paths.solid += start + shapes.solid;
    if (shapes.outline) paths.outline += start + shapes.outline;
  });
  return paths;
}
