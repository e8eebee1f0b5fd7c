import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Field } from '../../components/ui/Field';
import { Heading } from '../../components/ui/Heading';
import { layout } from '../../components/ui/layout';
import { cardLines, noteProblem } from '../../domain/card/cardRules';
import { NOTE_MAX } from '../../lib/limits';
import { useCardStore, writeNote, type DayRecord } from '../../store/cardStore';
import { useClockStore } from '../../store/clockStore';
import { useItemStore } from '../../store/itemStore';
import { ITEM_KINDS, type Day } from '../../types/diary';
import { CardSection } from './CardSection';

const LONG_CARD_LINES = 60;

interface Props {
  date: Day;
  record: DayRecord;
}

function LiveNote({ date }: Pick<Props, 'date'>) {
  const note = useCardStore((state) => state.open[date]?.form.note ?? '');
  return (
    <View style={layout.stack}>
      <Heading>Notes</Heading>
      <Field
        label="Notes"
        showsLabel={false}
        multiline
        placeholder="Anything you want to remember"
        value={note}
        limit={NOTE_MAX}
        problem={noteProblem(note)}
        onChangeText={(text) => writeNote(date, text)}
      />
    </View>
  );
}

export const CardBody = memo(function CardBody({ date, record }: Props) {
  const items = useItemStore((state) => state.items);
  const today = useClockStore((state) => state.today);
  const touchedArchivedIds = useCardStore(
    useShallow(({ open }) =>
      items
        .filter((item) => item.archived && open[date]?.form.answers[item.id])
        .map((item) => item.id),
    ),
  );
  // The first section fills the screen, so it is painted before the rest is built.
  const isWhole = useDeferredValue(true, false);
  const lines = cardLines(items, record.card, touchedArchivedIds, today);
  return (
    <>
      {ITEM_KINDS.slice(0, isWhole ? undefined : 1).map((kind) => (
        <CardSection
          key={kind}
          date={date}
          kind={kind}
          lines={lines.filter((line) => line.kind === kind)}
          recentSkillIds={record.recentSkillIds}
          isOnLongCard={lines.length > LONG_CARD_LINES}
        />
      ))}
      {isWhole && <LiveNote date={date} />}
    </>
  );
});
