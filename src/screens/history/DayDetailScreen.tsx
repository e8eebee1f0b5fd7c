import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { BehindPro } from '../../components/card/BehindPro';
import { StoredCardView } from '../../components/card/StoredCardView';
import { BackButton } from '../../components/ui/BackButton';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Message } from '../../components/ui/Message';
import { Page } from '../../components/ui/Page';
import { PageTitle } from '../../components/ui/PageTitle';
import { Pending } from '../../components/ui/Pending';
import { StatusBadge } from '../../components/ui/StatusBadge';
import { useOpenCard } from '../../hooks/useOpenCard';
import { dateWithYear, weekdayName } from '../../lib/dayLabels';
import { useCardStore } from '../../store/cardStore';
import { useItemStore } from '../../store/itemStore';
import { useProStore } from '../../store/proStore';
import type { Day } from '../../types/diary';
import { EditorDeleteButton } from '../EditorDeleteButton';

type Props = StaticScreenProps<{ date: Day }>;

export function DayDetailScreen({
  route: {
    params: { date },
  },
}: Props) {
  const navigation = useNavigation();
  const { mayOpen, record, failure, retry } = useOpenCard(date);
  const items = useItemStore((state) => state.items);
  const isDirty = useCardStore((state) => state.open[date]?.isDirty);
  const changeFailure = useCardStore((state) => state.open[date]?.failure?.message);
  const offerPro = useProStore((state) => state.offer);
  const card = record?.card;

  const top = (
    <>
      <BackButton onPress={navigation.goBack} />
      {card && <StatusBadge mark={card.status} />}
    </>
  );
  const actions = card && (
    <>
      <Message text={changeFailure} />
      <ButtonRow>
        <EditorDeleteButton
          store={useCardStore}
          formKey={date}
          noun="card"
          warning="Its answers, its note and any unsaved changes will be removed, and the day will show as missing. Chains are kept."
          onDeleted={navigation.goBack}
        />
        <Button
          look="primary"
          icon="edit-2"
          title="Edit"
          onPress={() => navigation.navigate('EditCard', { date })}
        />
      </ButtonRow>
    </>
  );

  return (
    <Page top={top} bottom={actions}>
      <PageTitle title={weekdayName(date)} subtitle={dateWithYear(date)} />
      {isDirty && <Message tone="note" text="This day has unsaved changes. Edit shows them." />}
      {!mayOpen && <BehindPro onUnlock={() => offerPro('history')} />}
      {mayOpen && !record && <Pending failure={failure} onRetry={retry} />}
      {card && <StoredCardView card={card} items={items} />}
    </Page>
  );
}
