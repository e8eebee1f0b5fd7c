import { Button } from '../ui/Button';

interface Props {
  onPress: () => void;
}

export function CrisisButton({ onPress }: Props) {
  return <Button look="link" color="aqua" icon="life-buoy" title="Crisis help" onPress={onPress} />;
}
