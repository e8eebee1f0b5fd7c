import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { DocumentView } from '../../components/report/DocumentView';
import { AppText } from '../../components/ui/AppText';
import { BackButton } from '../../components/ui/BackButton';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Page } from '../../components/ui/Page';
import { Pending } from '../../components/ui/Pending';
import { reportDocument } from '../../domain/report/html/reportDocument';
import { usePrepStore } from '../../store/prepStore';
import { useReportStore } from '../../store/reportStore';

/** The one document that is shown, printed and shared. */
function useDocument() {
  const report = useReportStore((state) => (state.isReading ? undefined : state.reading?.report));
  const includeChains = useReportStore((state) => state.chainsOnFor !== null);
  const name = usePrepStore((state) => state.reportName);
  const topic = usePrepStore((state) => state.toTalkAbout);
  const includeNotes = usePrepStore((state) => state.includeNotes);
  return useMemo(
    () => report && reportDocument(report, { name, topic, includeNotes, includeChains }),
    [includeChains, includeNotes, name, report, topic],
  );
}

export function ReportPreviewScreen() {
  const navigation = useNavigation();
  const document = useDocument();
  const readFailure = useReportStore((state) => state.readFailure);
  const sending = useReportStore((state) => state.sending);
  const { refresh, send } = useReportStore.getState();

  const top = (
    <>
      <BackButton onPress={navigation.goBack} />
      <AppText role="heading" variant="row">
        Report preview
      </AppText>
    </>
  );
  const actions = document && (
    <ButtonRow>
      <Button
        icon="printer"
        title="Print"
        isBusy={sending === 'print'}
        disabled={sending === 'share'}
        onPress={() => send('print', document)}
      />
      <Button
        look="primary"
        icon="share"
        title="Share PDF"
        isBusy={sending === 'share'}
        disabled={sending === 'print'}
        onPress={() => send('share', document)}
      />
    </ButtonRow>
  );

  return (
    <Page top={top} bottom={actions} scrolls={!document}>
      {document ? (
        <DocumentView html={document.html} />
      ) : (
        <Pending failure={readFailure} onRetry={refresh} />
      )}
    </Page>
  );
}
