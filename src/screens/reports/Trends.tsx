import { Pending } from '../../components/ui/Pending';
import { useLoaded } from '../../hooks/useLoaded';
import type { Report } from '../../types/report';
import { loadTrendsPanel } from '../laterParts';

interface Props {
  report: Report;
}

export function Trends({ report }: Props) {
  const { module, failure, retry } = useLoaded(loadTrendsPanel);
  return module ? (
    <module.TrendsPanel report={report} />
  ) : (
    <Pending failure={failure} onRetry={retry} />
  );
}
