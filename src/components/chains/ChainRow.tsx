import { memo } from 'react';
import { shortTitle } from '../../domain/chains/chainWording';
import { dateWithYear } from '../../lib/dayLabels';
import type { ChainListRow } from '../../types/chain';
import { ListRow } from '../ui/ListRow';
import { MARKS, StatusBadge } from '../ui/StatusBadge';

interface Props {
  row: ChainListRow;
  /** False under a day's card, which names the day already. */
  showsDate?: boolean;
  onOpen: (id: string) => void;
}

export const ChainRow = memo(function ChainRow({ row, showsDate = true, onOpen }: Props) {
  const title = shortTitle(row);
  const facts = [
    showsDate && row.date && dateWithYear(row.date),
    row.targetLabelSnapshot,
    row.hasUnsaved && 'Unsaved changes',
  ].filter(Boolean);
  const spoken = [title, row.status && MARKS[row.status].word, ...facts].filter(Boolean);
  return (
    <ListRow
      title={title}
      detail={facts.join(' · ')}
      badge={row.status && <StatusBadge mark={row.status} />}
      spokenName={spoken.join(', ')}
      onPress={() => onOpen(row.id)}
    />
  );
});
