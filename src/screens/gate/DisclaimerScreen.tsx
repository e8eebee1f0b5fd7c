import { DisclaimerText } from '../../components/settings/DisclaimerText';
import { Button } from '../../components/ui/Button';
import { PageNotice } from '../../components/ui/Page';
import { usePreferencesStore } from '../../store/preferencesStore';
import { NoticeBanner } from '../overlays/NoticeBanner';
import { useStorageStore } from '../../store/storageStore';
import { GatePage } from './GatePage';

export function DisclaimerScreen() {
  const accept = usePreferencesStore((state) => state.acceptDisclaimer);
  const risk = useStorageStore((state) => state.risk);
  return (
    <PageNotice value={<NoticeBanner />}>
      <GatePage
        title="Diary Card"
        subtitle="A private DBT diary card for each day, and a report to bring to your therapist."
        action={<Button look="primary" title="I understand" onPress={accept} />}
      >
        <DisclaimerText risk={risk} />
      </GatePage>
    </PageNotice>
  );
}
