import { useNavigation } from '@react-navigation/native';
import { shortDate } from '../../lib/dayLabels';
import { useCardStore } from '../../store/cardStore';
import { announce } from '../../store/noticeStore';
import type { Day } from '../../types/diary';
import { EditorDeleteButton } from '../EditorDeleteButton';

/** Deletes the card, and closes its screen. */
export function CardDeleteButton({ date }: { date: Day }) {
  const navigation = useNavigation();

  function close() {
    // Once the user has moved on, Back would leave whatever they are looking at now.
    if (navigation.isFocused()) navigation.goBack();
    announce(`The card of ${shortDate(date)} was deleted.`);
  }

  return (
    <EditorDeleteButton
      store={useCardStore}
      formKey={date}
      noun="card"
      warning={`${shortDate(date)} will have no card: its answers, its note and any unsaved changes will be removed. Its chains are kept.`}
      onDeleted={close}
    />
  );
}
