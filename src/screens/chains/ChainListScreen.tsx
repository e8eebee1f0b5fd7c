import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { Page } from '../../components/ui/Page';
import { PageList } from '../../components/ui/PageList';
import { PageTitle } from '../../components/ui/PageTitle';
import { Pending } from '../../components/ui/Pending';
import { MARKS, StatusBadge } from '../../components/ui/StatusBadge';
import { chainTitle } from '../../domain/chains/chainWording';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { dateWithYear } from '../../lib/dayLabels';
import { useChainListStore } from '../../store/chainListStore';
import { newChainId } from '../../store/chainStore';
import type { ChainListRow } from '../../types/chain';

export function ChainListScreen() {
  const navigation = useNavigation();
  const rows = useChainListStore((state) => state.rows);
  const failure = useChainListStore((state) => state.failure);
  const refresh = useChainListStore((state) => state.refresh);
  useRefreshOnFocus(refresh);
  const open = (id: string) => navigation.navigate('ChainEditor', { id });

  function chainRow(row: ChainListRow) {
    const facts = [
      row.date && dateWithYear(row.date),
      row.targetLabelSnapshot,
      row.hasUnsaved && 'Unsaved changes',
    ].filter(Boolean);
    const spoken = [chainTitle(row), row.status && MARKS[row.status].word, ...facts].filter(
      Boolean,
    );
    return (
      <ListRow
        title={chainTitle(row)}
        detail={facts.join(' · ')}
        badge={row.status && <StatusBadge mark={row.status} />}
        spokenName={spoken.join(', ')}
        onPress={() => open(row.id)}
      />
    );
  }

  const header = (
    <>
      <PageTitle title="Chains" subtitle="One event, broken into steps" />
      {(failure !== null || rows === null) && <Pending failure={failure} onRetry={refresh} />}
      {failure === null && rows?.length === 0 && (
        <EmptyState
          icon="link"
          title="Start a chain."
          detail="Trace what led up to a behavior, and find the point where it could go differently."
        />
      )}
    </>
  );

  return (
    <Page
      scrolls={false}
      bottom={
        <Button look="primary" icon="plus" title="New chain" onPress={() => open(newChainId())} />
      }
    >
      <PageList
        data={rows}
        renderItem={({ item }) => chainRow(item)}
        ListHeaderComponent={header}
      />
    </Page>
  );
}
