import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackButton } from '../../components/ui/BackButton';
import { Page } from '../../components/ui/Page';
import { PageTitle } from '../../components/ui/PageTitle';
import { Pending } from '../../components/ui/Pending';
import { StatusBadge } from '../../components/ui/StatusBadge';
import { closeDeletedChain, useChainEvents, useChainStore } from '../../store/chainStore';
import { announce } from '../../store/noticeStore';
import { EditorDeleteButton } from '../EditorDeleteButton';
import { EditorSaveBar } from '../EditorSaveBar';
import { ChainDayAndBehavior, ChainTextField } from './ChainFields';
import { ChainLinks } from './ChainLinks';

type Props = StaticScreenProps<{ id: string }>;

export function ChainEditorScreen({ route }: Props) {
  const { id } = route.params;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOpen = useChainStore((state) => state.open[id] !== undefined);
  const status = useChainStore((state) => state.open[id]?.stored?.status);
  const failure = useChainStore((state) => state.loadFailures[id] ?? null);
  const load = useChainStore((state) => state.load);
  const isDeleted = useChainEvents((state) => state.deletedIds.includes(id));

  useEffect(() => void load(id), [id, load]);
  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);

  function close() {
    closeDeletedChain(id);
    announce('The chain was deleted.');
  }

  const top = (
    <>
      <BackButton onPress={navigation.goBack} />
      {status && <StatusBadge mark={status} />}
    </>
  );
  if (!isOpen) {
    return (
      <Page top={top}>
        <Pending failure={failure} onRetry={() => load(id)} />
      </Page>
    );
  }

  return (
    <Page
      top={top}
      bottom={<EditorSaveBar store={useChainStore} formKey={id} noun="chain" status={status} />}
    >
      <PageTitle title="Behavior chain" subtitle="It goes into a report only if you choose" />
      <ChainTextField chainId={id} name="title" />
      <ChainDayAndBehavior chainId={id} />
      <ChainTextField chainId={id} name="vulnerabilities" />
      <ChainTextField chainId={id} name="promptingEvent" />
      <ChainLinks chainId={id} />
      <ChainTextField chainId={id} name="consequences" />
      <ChainTextField chainId={id} name="solutionSkills" />
      <ChainTextField chainId={id} name="differentResponse" />
      {status && (
        <EditorDeleteButton
          store={useChainStore}
          formKey={id}
          noun="chain"
          warning="The chain and any unsaved changes to it will be removed."
          onDeleted={close}
        />
      )}
    </Page>
  );
}
