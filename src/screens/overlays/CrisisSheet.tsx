import { CrisisResources } from '../../components/crisis/CrisisResources';
import { Sheet } from '../../components/crisis/Sheet';
import { Overlay } from '../../components/ui/Overlay';
import { useCrisisStore } from '../../store/crisisStore';

export function CrisisSheet() {
  const isOpen = useCrisisStore((state) => state.isOpen);
  const failure = useCrisisStore((state) => state.failure);
  if (!isOpen) return null;
  const { call, text, hide } = useCrisisStore.getState();
  return (
    <Overlay>
      <Sheet name="Crisis resources" onClose={hide}>
        <CrisisResources failure={failure} onCall={call} onText={text} onClose={hide} />
      </Sheet>
    </Overlay>
  );
}
