import { View } from 'react-native';
import { dateWithYear } from '../../lib/dayLabels';
import type { Item } from '../../types/diary';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { ItemRow } from './ItemRow';

interface Props {
  /** Every item of one kind. */
  items: Item[];
  onUnarchive: (item: Item) => void;
}

/** Renders nothing when none is archived. */
export function ArchivedItems({ items, onUnarchive }: Props) {
  const archived = items.filter((item) => item.archived);
  if (archived.length === 0) return null;
  const replacedIds = new Set(items.map((item) => item.replacesItemId));
  const whatHappened = ({ id, archivedOn }: Item) =>
    archivedOn && `${replacedIds.has(id) ? 'Replaced' : 'Archived'} ${dateWithYear(archivedOn)}`;

  return (
    <Section title="Archived" hint="Off your card, and still on the days they were recorded.">
      <View>
        {archived.map((item, index) => (
          <ItemRow
            key={item.id}
            label={item.label}
            detail={whatHappened(item)}
            isFirst={index === 0}
          >
            <Button
              look="link"
              title="Unarchive"
              spokenName={`Unarchive ${item.label}`}
              onPress={() => onUnarchive(item)}
            />
          </ItemRow>
        ))}
      </View>
    </Section>
  );
}
