import { Button } from './Button';

interface Props {
  onPress: () => void;
}

export function BackButton({ onPress }: Props) {
  return <Button look="link" icon="arrow-left" title="Back" onPress={onPress} />;
}
