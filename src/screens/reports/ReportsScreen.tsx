import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FigureSection } from '../../components/report/FigureSection';
import { PeriodNotes } from '../../components/report/PeriodNotes';
import { WhatHappened } from '../../components/report/WhatHappened';
import { AppText } from '../../components/ui/AppText';
import { Page } from '../../components/ui/Page';
import { Pending } from '../../components/ui/Pending';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { shortRange } from '../../lib/dayLabels';
import { space } from '../../lib/theme';
import { useReportStore } from '../../store/reportStore';
import type { Report } from '../../types/report';
import { LoadedChart } from './LoadedChart';
import { PeriodChooser } from './PeriodChooser';
import { PreviewBar } from './PreviewBar';
import { Topic } from './Topic';

const Figures = memo(function Figures({ report }: { report: Report }) {
  return (
    <>
      {report.sections.length > 0 && (
        <AppText variant="small" color="faint">
          Changes are from {shortRange(report.previous)}. Tap a row for its chart.
        </AppText>
      )}
      {report.sections.map((section) => (
        <FigureSection
          key={section.kind}
          section={section}
          days={report.days}
          Chart={LoadedChart}
        />
      ))}
      <PeriodNotes report={report} />
    </>
  );
});

function Waiting() {
  const isReading = useReportStore((state) => state.isReading);
  const failure = useReportStore((state) => state.readFailure);
  const refresh = useReportStore((state) => state.refresh);
  return isReading || failure ? <Pending failure={failure} onRetry={refresh} /> : null;
}

export function ReportsScreen() {
  const report = useReportStore((state) => state.reading?.report);
  useRefreshOnFocus(useReportStore((state) => state.refresh));

  return (
    <Page bottom={<PreviewBar />}>
      <View style={styles.parts}>
        <PeriodChooser />
        {report ? <WhatHappened report={report} /> : <Waiting />}
        {report && <Topic />}
        {report && <Figures report={report} />}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.md },
});
