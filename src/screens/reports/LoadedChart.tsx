import type { ChartProps } from '../../components/report/DayChart';
import { Pending } from '../../components/ui/Pending';
import { useLoaded } from '../../hooks/useLoaded';
import { chartIfLoaded, loadChart } from './loadChart';

export function LoadedChart(props: ChartProps) {
  const { failure, retry } = useLoaded(loadChart);
  const chart = chartIfLoaded();
  return chart ? <chart.DayChart {...props} /> : <Pending failure={failure} onRetry={retry} />;
}
