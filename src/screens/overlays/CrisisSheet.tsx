import { CrisisResources } from '../../components/crisis/CrisisResources';
import { AppDialog } from '../../components/ui/AppDialog';
import { Overlay } from '../../components/ui/Overlay';
import { useLoaded } from '../../hooks/useLoaded';
import { useCrisisStore } from '../../store/crisisStore';
import { loadSheet } from '../lazyChunks';

const TITLE = 'Help is available now';

/** The sheet's code loads just after launch. Until it has, or if it cannot, a dialog stands in. */
export function CrisisSheet() {
  const isOpen = useCrisisStore((state) => state.isOpen);
  const failure = useCrisisStore((state) => state.failure);
  const { module } = useLoaded(loadSheet);
  if (!isOpen) return null;

  const { call, text, hide } = useCrisisStore.getState();
  const resources = (
    <CrisisResources failure={failure} onCall={call} onText={text} onClose={hide} />
  );
  return module ? (
    <Overlay>
      <module.Sheet title={TITLE} onClose={hide}>
        {resources}
      </module.Sheet>
    </Overlay>
  ) : (
    <AppDialog title={TITLE} onDismiss={hide}>
      {resources}
    </AppDialog>
  );
}
