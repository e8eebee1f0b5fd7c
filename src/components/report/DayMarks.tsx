import { markPaths } from '../../domain/report/markPaths';
import { colors, kindColors } from '../../lib/theme';
import type { ReportRow } from '../../types/report';
import { Paths } from './Paths';

const HEIGHT = 22;
const ORDINARY_OPACITY = 0.7;

interface Props {
  row: ReportRow;
  width: number;
}

/** The printed report's marks. They are three paths at most, so 90 days cost no more than 7. */
export function DayMarks({ row: { kind, cells, axis }, width }: Props) {
  const { soft, solid, outline } = markPaths(cells, axis.max, width, HEIGHT);
  const ink = colors[kindColors[kind]];
  // A mark's hairline is enough on paper, but needs an edge to show on a dark screen.
  const paths = [
    { d: soft, fill: ink, stroke: ink, strokeWidth: 0.6, opacity: ORDINARY_OPACITY },
    { d: solid, fill: ink, stroke: ink, strokeWidth: 0.6 },
    { d: outline, fill: 'none', stroke: colors.text, strokeWidth: 1.2 },
  ];
  return <Paths width={width} height={HEIGHT} paths={paths.filter(({ d }) => d !== '')} />;
}
