import { Button } from '../../components/ui/Button';
import { UNANSWERED } from '../../domain/card/answerRules';
import { wordAnswer } from '../../domain/card/answerWording';
import { quietFillIds } from '../../domain/card/cardRules';
import { KIND_WORDS } from '../../domain/items/itemWording';
import { answerItems, useCardStore } from '../../store/cardStore';
import type { CardForm, CardLine } from '../../types/card';
import type { Answer, Day, ItemKind } from '../../types/diary';

interface Props {
  date: Day;
  kind: ItemKind;
  lines: CardLine[];
  quiet: Answer;
}

/** "Rest are 0", and its undo. */
export function QuietFill({ date, kind, lines, quiet }: Props) {
  // A fill puts in the `quiet` object itself and a tap makes a new one, so undo spares tapped zeros.
  const filledIds = (form: CardForm) =>
    lines.map((line) => line.itemId).filter((id) => form.answers[id] === quiet);
  const action = useCardStore(({ open }) => {
    const form = open[date]?.form;
    if (form && quietFillIds(lines, form).length > 0) return 'fill';
    return form && filledIds(form).length > 0 ? 'undo' : null;
  });

  function press() {
    const form = useCardStore.getState().open[date]?.form;
    if (!form) return;
    if (action === 'undo') answerItems(date, filledIds(form), UNANSWERED);
    else answerItems(date, quietFillIds(lines, form), quiet);
  }

  const title = action === 'undo' ? 'Undo' : `Rest are ${wordAnswer(kind, quiet)}`;
  return (
    <Button
      icon={action === 'undo' ? 'rotate-ccw' : 'check'}
      title={title}
      spokenName={`${title}, ${KIND_WORDS[kind].title}`}
      disabled={action === null}
      onPress={press}
    />
  );
}
