import { Button } from '../../components/ui/Button';
import { Message } from '../../components/ui/Message';
import { PageNotice } from '../../components/ui/Page';
import { useStartupStore } from '../../store/startupStore';
import { NoticeBanner } from '../overlays/NoticeBanner';
import { GatePage } from './GatePage';
import { WaysOut } from './WaysOut';

export function StartupErrorScreen() {
  const failure = useStartupStore((state) => state.failure);
  const start = useStartupStore((state) => state.start);
  return (
    <PageNotice value={<NoticeBanner />}>
      <GatePage
        title="The diary did not open"
        subtitle="Try again, or restart the app. Do not uninstall it: that would delete the diary."
        action={<Button look="primary" title="Retry" onPress={start} />}
      >
        <Message text={failure} />
        <WaysOut />
      </GatePage>
    </PageNotice>
  );
}

export function OpenElsewhereScreen() {
  return (
    <GatePage
      title="The diary is open elsewhere"
      subtitle="It is open in another tab or window. Close that one, and this one will carry on."
    />
  );
}

export function CrashScreen() {
  const recover = useStartupStore((state) => state.recover);
  return (
    <GatePage
      title="Something went wrong"
      subtitle="Your saved cards and unsaved changes are kept."
      action={<Button look="primary" title="Reopen the diary" onPress={recover} />}
    />
  );
}
