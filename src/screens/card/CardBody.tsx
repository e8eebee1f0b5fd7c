import { memo, useDeferredValue } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { CardPanel } from '../../components/card/CardPanel';
import { OverlongNote } from '../../components/card/OverlongNote';
import { Field } from '../../components/ui/Field';
import { noteProblem } from '../../domain/card/cardForm';
import { cardLines } from '../../domain/card/cardRules';
import { NOTE_MAX } from '../../lib/limits';
import { farPast } from '../../lib/text';
import { useCardStore, writeNote } from '../../store/cardStore';
import { useClockStore } from '../../store/clockStore';
import { useItemStore } from '../../store/itemStore';
import type { StoredCard } from '../../types/card';
import { ITEM_KINDS, type Day } from '../../types/diary';
import { CardSection } from './CardSection';

/** These fill the screen, so they are painted before the rest is built. */
const FIRST_SECTIONS = 2;

interface Props {
  date: Day;
  stored: StoredCard | null;
}

function LiveNote({ date }: Pick<Props, 'date'>) {
  const note = useCardStore((state) => state.open[date]?.form.note ?? '');
  const write = (text: string) => writeNote(date, text);
  if (note.length > farPast(NOTE_MAX)) return <OverlongNote note={note} onChange={write} />;
  return (
    <Field
      label="Notes"
      showsLabel={false}
      multiline
      placeholder="Anything you want to remember"
      value={note}
      limit={NOTE_MAX}
      problem={noteProblem(note)}
      onChangeText={write}
    />
  );
}

export const CardBody = memo(function CardBody({ date, stored }: Props) {
  const items = useItemStore((state) => state.items);
  const today = useClockStore((state) => state.today);
  const touchedIds = useCardStore(
    useShallow(({ open }) =>
      items
        .filter((item) => item.archived && open[date]?.form.answers[item.id])
        .map((item) => item.id),
    ),
  );
  const isWhole = useDeferredValue(true, false);
  const lines = cardLines({ date, today, items, stored, touchedIds });
  return (
    <>
      {ITEM_KINDS.slice(0, isWhole ? undefined : FIRST_SECTIONS).map((kind) => (
        <CardSection
          key={kind}
          date={date}
          kind={kind}
          lines={lines.filter((line) => line.kind === kind)}
        />
      ))}
      {isWhole && (
        <CardPanel title="Notes">
          <LiveNote date={date} />
        </CardPanel>
      )}
    </>
  );
});
