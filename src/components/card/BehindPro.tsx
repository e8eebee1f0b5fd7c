import { FREE_LIMIT_WORDS } from '../../domain/access/accessRules';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface Props {
  wasJustSaved?: boolean;
  onUnlock: () => void;
}

export function BehindPro({ wasJustSaved, onUnlock }: Props) {
  return (
    <EmptyState
      icon="lock"
      title={wasJustSaved ? 'Saved' : 'This day opens with Pro'}
      detail={FREE_LIMIT_WORDS.history}
    >
      <Button title="Unlock Pro" onPress={onUnlock} />
    </EmptyState>
  );
}
