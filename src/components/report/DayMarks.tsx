import { markPaths } from '../../domain/report/markPaths';
import { colors, kindColors } from '../../lib/theme';
import type { ReportRow } from '../../types/report';
import { Paths } from './Paths';

const HEIGHT = 22;
const ORDINARY_OPACITY = 0.6;

interface Props {
  row: ReportRow;
  width: number;
}

/** The printed report's marks. They are three paths at most, so 90 days cost no more than 7. */
export function DayMarks({ row: { kind, cells, axis }, width }: Props) {
  const { soft, solid, outline } = markPaths(cells, axis.max, width, HEIGHT);
  const ink = colors[kindColors[kind]];
  const paths = [
    { d: soft, fill: ink, fillOpacity: ORDINARY_OPACITY },
    { d: solid, fill: ink },
    { d: outline, fill: 'none', stroke: colors.text },
  ];
  return <Paths width={width} height={HEIGHT} paths={paths.filter(({ d }) => d !== '')} />;
}
