import { View } from 'react-native';
import { AppDialog } from '../../components/ui/AppDialog';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Icon } from '../../components/ui/Icon';
import { layout } from '../../components/ui/layout';
import { Message } from '../../components/ui/Message';
import { FREE_LIMIT_WORDS, PRO_BENEFITS } from '../../domain/access/accessRules';
import { useProStore } from '../../store/proStore';

export function ProPrompt() {
  const prompt = useProStore((state) => state.prompt);
  const product = useProStore((state) => state.product);
  const isBusy = useProStore((state) => state.isBusy);
  const failure = useProStore((state) => state.failure);
  if (!prompt) return null;
  const { buy, dismiss } = useProStore.getState();

  return (
    <AppDialog title={product?.title ?? 'Pro'} onDismiss={dismiss}>
      {prompt !== 'settings' && <AppText color="secondary">{FREE_LIMIT_WORDS[prompt]}</AppText>}
      <View style={layout.stack}>
        {PRO_BENEFITS.map((benefit) => (
          <View key={benefit} style={layout.row}>
            <Icon name="check" color="accent" />
            <AppText variant="row">{benefit}</AppText>
          </View>
        ))}
      </View>
      <AppText color="secondary">
        {product && `${product.price}, paid once. `}This version uses a test store, and no money is
        charged.
      </AppText>
      <Message text={failure} />
      <ButtonRow>
        <Button title="Not now" onPress={dismiss} />
        <Button look="primary" title="Buy" isBusy={isBusy} onPress={buy} />
      </ButtonRow>
    </AppDialog>
  );
}
