import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ChainRow } from '../../components/chains/ChainRow';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Page } from '../../components/ui/Page';
import { PageList } from '../../components/ui/PageList';
import { PageTitle } from '../../components/ui/PageTitle';
import { Pending } from '../../components/ui/Pending';
import { useChains } from '../../hooks/useChains';
import { startChain } from '../../store/chainStore';

export function ChainListScreen() {
  const navigation = useNavigation();
  const { rows, failure, retry } = useChains('all');
  const open = useCallback(
    (id: string) => navigation.navigate('ChainEditor', { id }),
    [navigation],
  );

  const header = (
    <>
      <PageTitle title="Chains" subtitle="One event, broken into steps" />
      {(failure !== null || rows === null) && <Pending failure={failure} onRetry={retry} />}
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
        <Button look="primary" icon="plus" title="New chain" onPress={() => open(startChain())} />
      }
    >
      <PageList
        data={rows}
        renderItem={({ item }) => <ChainRow row={item} onOpen={open} />}
        ListHeaderComponent={header}
      />
    </Page>
  );
}
