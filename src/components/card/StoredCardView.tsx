import { StyleSheet, View } from 'react-native';
import { isAnswered, isOrdinary } from '../../domain/card/answerRules';
import { wordAnswer } from '../../domain/card/answerWording';
import { wordLeftBlank } from '../../domain/card/cardWording';
import { shownEntries } from '../../domain/card/cardRules';
import { KIND_WORDS } from '../../domain/items/itemWording';
import { kindColors, space } from '../../lib/theme';
import type { StoredCard } from '../../types/card';
import { ITEM_KINDS, type Entry, type Item, type ItemKind } from '../../types/diary';
import { AppText } from '../ui/AppText';
import { Heading } from '../ui/Heading';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { Paragraphs } from '../ui/Paragraphs';
import { MARKS } from '../ui/StatusBadge';
import { CardLink } from './CardLink';

interface Props {
  card: StoredCard;
  isToday: boolean;
  /** For the order only: every label shown is the stored one. */
  items: Item[];
  onStartChain: (targetItemId: string) => void;
}

function EntryRow({ entry }: { entry: Entry }) {
  const { labelSnapshot: label, kindSnapshot: kind } = entry;
  const words = wordAnswer(kind, entry);
  const standsOut = isAnswered(entry) && !isOrdinary(kind, entry);
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${label}: ${words}`}
      style={[layout.spread, styles.row]}
    >
      <AppText>{label}</AppText>
      <AppText
        variant={standsOut ? 'row' : 'body'}
        color={standsOut ? 'text' : 'secondary'}
        style={[styles.answer, !isAnswered(entry) && styles.blank]}
      >
        {words}
      </AppText>
    </View>
  );
}

/** The read-only card, the same on Today and in History. */
export function StoredCardView({ card, isToday, items, onStartChain }: Props) {
  const entries = shownEntries(card, items);
  const leftBlank = wordLeftBlank(entries);
  const mark = MARKS[card.status];
  const state = card.status === 'complete' ? 'complete' : 'a draft';

  function section(kind: ItemKind) {
    const rows = entries.filter((entry) => entry.kindSnapshot === kind);
    if (rows.length === 0) return null;
    const actedOn = kind === 'target' ? rows.filter((entry) => entry.acted) : [];
    return (
      <View key={kind} style={layout.tight}>
        <Heading color={kindColors[kind]}>{KIND_WORDS[kind].title}</Heading>
        <View role="list" collapsable={false}>
          {rows.map((entry) => (
            <EntryRow key={entry.itemId} entry={entry} />
          ))}
        </View>
        {actedOn.length > 0 && (
          <View style={styles.chains}>
            <AppText color="secondary">Start a chain:</AppText>
            {actedOn.map(({ itemId, labelSnapshot }) => (
              <CardLink
                key={itemId}
                title={labelSnapshot}
                spokenName={`Start a chain: ${labelSnapshot}`}
                onPress={() => onStartChain(itemId)}
              />
            ))}
          </View>
        )}
      </View>
    );
  }

  return (
    <>
      <Panel style={layout.tight}>
        <View style={layout.row}>
          <Icon name={mark.icon} color={mark.color} size={18} />
          <AppText variant="row" color={mark.color}>
            {`${isToday ? 'Today’s' : 'This'} card is ${state}`}
          </AppText>
        </View>
        {leftBlank && <AppText color="secondary">{leftBlank}</AppText>}
      </Panel>
      {(entries.length > 0 || card.note !== '') && (
        <Panel style={styles.sections}>
          {ITEM_KINDS.map(section)}
          {card.note !== '' && (
            <View style={layout.tight}>
              <Heading>Notes</Heading>
              <Paragraphs text={card.note} />
            </View>
          )}
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.lg },
  chains: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  blank: { fontStyle: 'italic' },
  row: { paddingVertical: 3 },
  answer: { marginLeft: 'auto' },
});
