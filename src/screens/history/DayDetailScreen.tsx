import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { shortDate } from '../../lib/dayLabels';
import { useCardStore } from '../../store/cardStore';
import { announce } from '../../store/noticeStore';
import type { Day } from '../../types/diary';
import { DayCardScreen } from '../card/DayCardScreen';
import { EditorDeleteButton } from '../EditorDeleteButton';

type Props = StaticScreenProps<{ date: Day }>;

export function DayDetailScreen({ route }: Props) {
  const { date } = route.params;
  const navigation = useNavigation();

  function close() {
    // Once the user has moved on, Back would leave whatever they are looking at now.
    if (navigation.isFocused()) navigation.goBack();
    announce(`The card of ${shortDate(date)} was deleted.`);
  }

  return (
    <DayCardScreen
      date={date}
      opensReadOnly
      onChangeDate={(other) => navigation.navigate('DayDetail', { date: other })}
      onBack={navigation.goBack}
      deleteButton={
        <EditorDeleteButton
          store={useCardStore}
          formKey={date}
          noun="card"
          warning={`${shortDate(date)} will have no card: its answers, its note and any unsaved changes will be removed. Its chains are kept.`}
          onDeleted={close}
        />
      }
    />
  );
}
