import { useNavigation } from '@react-navigation/native';
import { LooseEndList } from '../../components/report/LooseEndList';
import { AppText } from '../../components/ui/AppText';
import { BackButton } from '../../components/ui/BackButton';
import { Button } from '../../components/ui/Button';
import { Page } from '../../components/ui/Page';
import { Panel } from '../../components/ui/Panel';
import { Pending } from '../../components/ui/Pending';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { datedChainTitle } from '../../domain/report/looseEnds';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { rangeWithYear } from '../../lib/dayLabels';
import { counted } from '../../lib/text';
import { usePrepStore } from '../../store/prepStore';
import { useReportStore } from '../../store/reportStore';
import type { Report } from '../../types/report';
import { PrepFailure } from './PrepFailure';
import { PrepField } from './PrepField';

const inPeriod = (count: number, noun: string) =>
  `${count === 0 ? `No ${noun}s` : counted(count, noun)} in this period`;

function Options({ report: { days, chains, current } }: { report: Report }) {
  const includeNotes = usePrepStore((state) => state.includeNotes);
  const choose = usePrepStore((state) => state.choose);
  const hasChains = useReportStore((state) => state.chainsOnFor !== null);
  const includeChains = useReportStore((state) => state.includeChains);
  const notes = days.filter((day) => day.note.trim() !== '').length;

  return (
    <Section title="On the report" hint={rangeWithYear(current)}>
      <Panel>
        <PrepField field="reportName" label="Name or initials" placeholder="Optional" />
        <SwitchRow
          title="Include notes"
          hint={inPeriod(notes, 'note')}
          isOn={includeNotes}
          onChange={(isOn) => choose({ includeNotes: isOn })}
        />
        <SwitchRow
          title="Include chains"
          hint={inPeriod(chains.length, 'complete chain')}
          isOn={hasChains}
          onChange={includeChains}
        />
        {hasChains &&
          chains.map((chain) => (
            <AppText key={chain.id} color="secondary">
              {datedChainTitle(chain)}
            </AppText>
          ))}
      </Panel>
    </Section>
  );
}

export function ReportReviewScreen() {
  const navigation = useNavigation();
  const reading = useReportStore((state) => state.reading);
  const readFailure = useReportStore((state) => state.readFailure);
  const refresh = useReportStore((state) => state.refresh);
  useRefreshOnFocus(refresh);

  const top = (
    <>
      <BackButton onPress={navigation.goBack} />
      <AppText role="heading" variant="row">
        Review
      </AppText>
    </>
  );
  const bottom = (
    <>
      <PrepFailure />
      <Button look="primary" title="Preview" onPress={() => navigation.navigate('ReportPreview')} />
    </>
  );

  return (
    <Page top={top} bottom={bottom}>
      {reading ? (
        <>
          <LooseEndList
            looseEnds={reading.looseEnds}
            onOpenDay={(date) => navigation.navigate('EditCard', { date })}
            onOpenChain={(id) => navigation.navigate('ChainEditor', { id })}
          />
          <Options report={reading.report} />
        </>
      ) : (
        <Pending failure={readFailure} onRetry={refresh} />
      )}
    </Page>
  );
}
