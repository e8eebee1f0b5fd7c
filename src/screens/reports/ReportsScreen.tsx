import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { ComparisonPanel } from '../../components/report/ComparisonPanel';
import { CoveragePanel } from '../../components/report/CoveragePanel';
import { HighlightsPanel } from '../../components/report/HighlightsPanel';
import { RangePicker } from '../../components/report/RangePicker';

import { Button } from '../../components/ui/Button';
import { Page } from '../../components/ui/Page';
import { PageTitle } from '../../components/ui/PageTitle';
import { Pending } from '../../components/ui/Pending';
import { rangeFor, rangeProblem } from '../../domain/report/rangeRules';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { useClockStore } from '../../store/clockStore';
import { useReportStore } from '../../store/reportStore';
import type { Report } from '../../types/report';
import { BeforePrinting } from './BeforePrinting';
import { Trends } from './Trends';

const Summary = memo(function Summary({ report }: { report: Report }) {
  return (
    <>
      <CoveragePanel report={report} />
      {report.current.logged > 0 && <HighlightsPanel highlights={report.highlights} />}
      <BeforePrinting report={report} />
      {report.trends.length > 0 && <Trends report={report} />}
      {report.sections.map((section) => (
        <ComparisonPanel key={section.kind} section={section} />
      ))}
    </>
  );
});

export function ReportsScreen() {
  const navigation = useNavigation();
  const today = useClockStore((state) => state.today);
  const { preset, custom, report, readFailure } = useReportStore(
    useShallow(({ preset, custom, report, readFailure }) => ({
      preset,
      custom,
      report,
      readFailure,
    })),
  );
  const { choosePreset, editCustom, refresh } = useReportStore.getState();
  useRefreshOnFocus(refresh);
  const problem = rangeProblem(rangeFor(preset, custom, today), today);

  const preview = (
    <Button
      look="primary"
      icon="file-text"
      title="Preview"
      disabled={problem !== null}
      onPress={() => navigation.navigate('ReportPreview')}
    />
  );
  return (
    <Page bottom={preview}>
      <PageTitle title="Reports" subtitle="Get ready for your next session" />
      <RangePicker
        preset={preset}
        custom={custom}
        today={today}
        problem={problem}
        onPreset={choosePreset}
        onCustom={editCustom}
      />
      {problem === null &&
        (report ? (
          <Summary report={report} />
        ) : (
          <Pending failure={readFailure} onRetry={refresh} />
        ))}
    </Page>
  );
}
