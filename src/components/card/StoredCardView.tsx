import { StyleSheet, View } from 'react-native';
import { isAnswered } from '../../domain/card/answerRules';
import { wordAnswer } from '../../domain/card/answerWording';
import { isShownEntry } from '../../domain/card/cardRules';
import { KIND_WORDS } from '../../domain/items/itemWording';
import { kindColors, space } from '../../lib/theme';
import type { StoredCard } from '../../types/card';
import { ITEM_KINDS, type Entry, type Item } from '../../types/diary';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { Section } from '../ui/Section';

interface Props {
  card: StoredCard;
  /** For the order only: every label shown is the stored one. */
  items: Item[];
}

function entryRow(entry: Entry) {
  const words = wordAnswer(entry.kindSnapshot, entry);
  const hasAnswer = isAnswered(entry);
  return (
    <View
      key={entry.id}
      accessible
      role="listitem"
      aria-label={`${entry.labelSnapshot}: ${words}`}
      style={layout.spread}
    >
      <AppText variant="row">{entry.labelSnapshot}</AppText>
      <AppText
        variant={hasAnswer ? 'row' : 'body'}
        color={hasAnswer ? kindColors[entry.kindSnapshot] : 'faint'}
      >
        {words}
      </AppText>
    </View>
  );
}

export function StoredCardView({ card, items }: Props) {
  const entries = items.flatMap((item) =>
    card.entries.filter((entry) => entry.itemId === item.id && isShownEntry(entry)),
  );
  return (
    <>
      {ITEM_KINDS.map((kind) => {
        const rows = entries.filter((entry) => entry.kindSnapshot === kind).map(entryRow);
        return (
          rows.length > 0 && (
            <Section key={kind} title={KIND_WORDS[kind].title} color={kindColors[kind]}>
              <Panel>
                <View role="list" style={styles.list}>
                  {rows}
                </View>
              </Panel>
            </Section>
          )
        );
      })}
      {card.note !== '' && (
        <Section title="Notes">
          <Panel>
            <AppText selectable>{card.note}</AppText>
          </Panel>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
});
