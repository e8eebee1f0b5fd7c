import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { DocumentView } from '../../components/report/DocumentView';
import { AppText } from '../../components/ui/AppText';
import { BackButton } from '../../components/ui/BackButton';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Message } from '../../components/ui/Message';
import { Page } from '../../components/ui/Page';
import { Pending } from '../../components/ui/Pending';
import { reportDocument } from '../../domain/report/html/reportDocument';
import { useReportStore } from '../../store/reportStore';

export function ReportPreviewScreen() {
  const navigation = useNavigation();
  const report = useReportStore((state) => (state.isReading ? null : state.report));
  const options = useReportStore((state) => state.options);
  const readFailure = useReportStore((state) => state.readFailure);
  const isSending = useReportStore((state) => state.isSending);
  const sendFailure = useReportStore((state) => state.sendFailure);
  const { refresh, send } = useReportStore.getState();
  const document = useMemo(() => report && reportDocument(report, options), [options, report]);

  const top = (
    <>
      <BackButton onPress={navigation.goBack} />
      <AppText role="heading" variant="row">
        Report preview
      </AppText>
    </>
  );
  const actions = document && (
    <>
      <Message text={sendFailure} />
      <ButtonRow>
        <Button
          icon="printer"
          title="Print"
          disabled={isSending}
          onPress={() => send('print', document)}
        />
        <Button
          look="primary"
          icon="share"
          title="Share PDF"
          disabled={isSending}
          onPress={() => send('share', document)}
        />
      </ButtonRow>
    </>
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
