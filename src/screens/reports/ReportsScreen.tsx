import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FigureSection } from '../../components/report/FigureSection';
import { PeriodNotes } from '../../components/report/PeriodNotes';
import { WhatHappened } from '../../components/report/WhatHappened';
import { AppText } from '../../components/ui/AppText';
import { Page } from '../../components/ui/Page';
import { Pending } from '../../components/ui/Pending';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { space } from '../../lib/theme';
import { useReportStore } from '../../store/reportStore';
import type { Report } from '../../types/report';
import { LoadedChart } from './LoadedChart';
import { PeriodChooser } from './PeriodChooser';
import { PreviewBar } from './PreviewBar';
import { Topic } from './Topic';

function Figures({ report }: { report: Report }) {
  return (
    <View style={styles.figures}>
      <AppText variant="caption" color="faint">
        {report.current.logged > 0
          ? 'Tap a row for its chart. In brackets: days answered.'
          : 'No cards in this period yet. Each one you fill in shows here.'}
      </AppText>
      {report.sections.map((section) => (
        <FigureSection
          key={section.kind}
          section={section}
          days={report.days}
          Chart={LoadedChart}
        />
      ))}
      <PeriodNotes report={report} />
    </View>
  );
}

function Waiting() {
  const isReading = useReportStore((state) => state.isReading);
  const failure = useReportStore((state) => state.readFailure);
  const refresh = useReportStore((state) => state.refresh);
  return isReading || failure ? <Pending failure={failure} onRetry={refresh} /> : null;
}

/** Apart from the screen, which renders again each time it comes into view or leaves it. */
const Summary = memo(function Summary() {
  const report = useReportStore((state) => state.reading?.report);
  return (
    <Page bottom={<PreviewBar />}>
      <View style={styles.parts}>
        <PeriodChooser />
        {report ? (
          <>
            <WhatHappened report={report} />
            <Topic />
            <Figures report={report} />
          </>
        ) : (
          <Waiting />
        )}
      </View>
    </Page>
  );
});

export function ReportsScreen() {
  useRefreshOnFocus(useReportStore((state) => state.refresh));
  return <Summary />;
}

const styles = StyleSheet.create({
  parts: { gap: space.md },
  figures: { gap: space.sm, marginTop: -space.xs, marginBottom: -space.sm },
});
