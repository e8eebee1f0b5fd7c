import { CardLink } from '../../components/card/CardLink';
import { wordAnswer } from '../../domain/card/answerWording';
import {
  fillableIds,
  undoableIds,
  withFillUndone,
  withRestFilled,
} from '../../domain/card/cardForm';
import { KIND_WORDS } from '../../domain/items/itemWording';
import { editCard, useCardStore } from '../../store/cardStore';
import type { CardLine } from '../../types/card';
import type { Answer, Day, ItemKind } from '../../types/diary';

interface Props {
  date: Day;
  kind: ItemKind;
  lines: CardLine[];
  quiet: Answer;
}

/** "Rest are 0", and its undo. */
export function QuietFill({ date, kind, lines, quiet }: Props) {
  const action = useCardStore(({ open }) => {
    const form = open[date]?.form;
    if (form && fillableIds(form, lines).length > 0) return 'fill';
    return form && undoableIds(form, lines).length > 0 ? 'undo' : null;
  });
  if (action === null) return null;
  const title = action === 'undo' ? 'Undo' : `Rest are ${wordAnswer(kind, quiet)}`;
  return (
    <CardLink
      title={title}
      spokenName={`${title}, ${KIND_WORDS[kind].title}`}
      onPress={() =>
        editCard(date, (form) =>
          action === 'undo' ? withFillUndone(form, lines) : withRestFilled(form, lines, quiet),
        )
      }
    />
  );
}
