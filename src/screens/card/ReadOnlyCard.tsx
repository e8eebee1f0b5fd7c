import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CardHint } from '../../components/card/CardHint';
import { StoredCardView } from '../../components/card/StoredCardView';
import { space } from '../../lib/theme';
import { useCardStore } from '../../store/cardStore';
import { startChain } from '../../store/chainStore';
import { useClockStore } from '../../store/clockStore';
import { useItemStore } from '../../store/itemStore';
import type { StoredCard } from '../../types/card';
import { AddToTalkAbout } from '../reports/AddToTalkAbout';
import { DayChains } from './DayChains';

interface Props {
  card: StoredCard;
}

export function ReadOnlyCard({ card }: Props) {
  const { date } = card;
  const navigation = useNavigation();
  const items = useItemStore((state) => state.items);
  const isToday = useClockStore((state) => state.today === date);
  const isDirty = useCardStore((state) => state.open[date]?.isDirty);
  const openChain = (id: string) => navigation.navigate('ChainEditor', { id });

  return (
    <>
      {isDirty && <CardHint isWarning text="This day has unsaved changes. Edit shows them." />}
      <StoredCardView
        card={card}
        isToday={isToday}
        items={items}
        onStartChain={(targetItemId) => openChain(startChain({ date, targetItemId }))}
      />
      <DayChains date={date} onOpen={openChain} />
      {card.status === 'complete' && (
        <View style={styles.inset}>
          <AddToTalkAbout />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: space.md },
});
