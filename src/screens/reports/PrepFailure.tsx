import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { layout } from '../../components/ui/layout';
import { Message } from '../../components/ui/Message';
import { usePrepStore } from '../../store/prepStore';

/** Stays for as long as the prep on screen is not on the device. */
export function PrepFailure() {
  const failure = usePrepStore((state) => state.failure);
  const store = usePrepStore((state) => state.store);
  if (!failure) return null;
  return (
    <View style={layout.spread}>
      <Message text={failure} />
      <Button look="link" title="Retry" onPress={store} />
    </View>
  );
}
