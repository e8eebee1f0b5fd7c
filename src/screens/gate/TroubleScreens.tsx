import { Button } from '../../components/ui/Button';
import { Message } from '../../components/ui/Message';
import { useStartupStore } from '../../store/startupStore';
import { GatePage } from './GatePage';

export function StartupErrorScreen() {
  const failure = useStartupStore((state) => state.failure);
  const start = useStartupStore((state) => state.start);
  return (
    <GatePage
      title="The diary did not open"
      subtitle="Try again, or restart the app. Do not uninstall it: that would delete the diary."
      action={<Button look="primary" title="Retry" onPress={start} />}
    >
      <Message text={failure} />
    </GatePage>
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
