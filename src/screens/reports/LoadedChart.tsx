import type { ChartProps } from '../../components/report/DayChart';
import { Pending } from '../../components/ui/Pending';
import { useLoaded } from '../../hooks/useLoaded';
import { loadChart } from './loadChart';

export function LoadedChart(props: ChartProps) {
  const { module, failure, retry } = useLoaded(loadChart);
  return module ? <module.DayChart {...props} /> : <Pending failure={failure} onRetry={retry} />;
}
