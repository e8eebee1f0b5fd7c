import { Pending } from '../../components/ui/Pending';
import { useLoaded } from '../../hooks/useLoaded';
import { useReportStore } from '../../store/reportStore';
import type { Report } from '../../types/report';
import { loadTrendsPanel } from '../lazyChunks';

interface Props {
  report: Report;
}

export function Trends({ report }: Props) {
  const { module, failure, retry } = useLoaded(loadTrendsPanel);
  const chosen = useReportStore((state) => state.trendIds);
  const chooseTrends = useReportStore((state) => state.chooseTrends);
  return module ? (
    <module.TrendsPanel report={report} chosen={chosen} onChoose={chooseTrends} />
  ) : (
    <Pending failure={failure} onRetry={retry} />
  );
}
