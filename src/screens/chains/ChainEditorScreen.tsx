import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';
import { ChainContext } from '../../components/chains/ChainContext';
import { LinkList } from '../../components/chains/LinkList';
import { BackButton } from '../../components/ui/BackButton';
import { Field } from '../../components/ui/Field';
import { Page } from '../../components/ui/Page';
import { PageTitle } from '../../components/ui/PageTitle';
import { Pending } from '../../components/ui/Pending';
import { StatusBadge } from '../../components/ui/StatusBadge';
import { CHAIN_SECTION_TITLES, type ChainSection } from '../../domain/chains/chainWording';
import { storableText } from '../../lib/text';
import { addChainLink, useChainStore } from '../../store/chainStore';
import { useClockStore } from '../../store/clockStore';
import { useItemStore } from '../../store/itemStore';
import type { ChainForm } from '../../types/chain';
import { EditorDeleteButton } from '../EditorDeleteButton';
import { EditorSaveBar } from '../EditorSaveBar';
import { CHAIN_SECTION_MAX, CHAIN_TITLE_MAX } from '../../lib/limits';

const PROMPTS: Record<ChainSection, string> = {
  vulnerabilities: 'What made the day harder?',
  promptingEvent: 'What set it off?',
  consequences: 'What followed, then and later?',
  solutionSkills: 'Which skills would you try?',
  differentResponse: 'What would you do next time?',
};

type Props = StaticScreenProps<{ id: string }>;

export function ChainEditorScreen({
  route: {
    params: { id },
  },
}: Props) {
  const navigation = useNavigation();
  const editing = useChainStore((state) => state.open[id]);
  const failure = useChainStore((state) => state.loadFailures[id] ?? null);
  const load = useChainStore((state) => state.load);
  const edit = useChainStore((state) => state.edit);
  const items = useItemStore((state) => state.items);
  const today = useClockStore((state) => state.today);

  // Also after a restore, which closes every form.
  const isOpen = editing !== undefined;
  useEffect(() => {
    if (!isOpen) void load(id);
  }, [id, isOpen, load]);

  const top = (
    <>
      <BackButton onPress={navigation.goBack} />
      {editing?.stored && <StatusBadge mark={editing.stored.status} />}
    </>
  );
  if (!editing) {
    return (
      <Page top={top}>
        <Pending failure={failure} onRetry={() => load(id)} />
      </Page>
    );
  }

  const { form, stored } = editing;
  const change = (changes: Partial<ChainForm>) => edit(id, (latest) => ({ ...latest, ...changes }));
  const section = (name: ChainSection) => (
    <Field
      label={CHAIN_SECTION_TITLES[name]}
      placeholder={PROMPTS[name]}
      multiline
      value={form[name]}
      limit={CHAIN_SECTION_MAX}
      onChangeText={(text) => change({ [name]: storableText(text) })}
    />
  );

  return (
    <Page top={top} bottom={<EditorSaveBar store={useChainStore} formKey={id} />}>
      <PageTitle title="Behavior chain" subtitle="It goes into a report only if you choose" />
      <Field
        label="Title"
        value={form.title}
        limit={CHAIN_TITLE_MAX}
        onChangeText={(text) => change({ title: storableText(text) })}
      />
      <ChainContext form={form} stored={stored} items={items} today={today} onChange={change} />
      {section('vulnerabilities')}
      {section('promptingEvent')}
      <LinkList
        form={form}
        onEdit={(changeForm) => edit(id, changeForm)}
        onAdd={() => addChainLink(id)}
      />
      {section('consequences')}
      {section('solutionSkills')}
      {section('differentResponse')}
      {stored && (
        <EditorDeleteButton
          store={useChainStore}
          formKey={id}
          noun="chain"
          warning="The chain and any unsaved changes to it will be removed."
          onDeleted={navigation.goBack}
        />
      )}
    </Page>
  );
}
