import { memo, useState } from 'react';
import { Platform, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { LinkControls } from '../../components/chains/LinkControls';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Field } from '../../components/ui/Field';
import { Panel } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { linkProblem } from '../../domain/chains/chainRules';
import { CHAIN_LINK_MAX, CHAIN_LINKS_MAX } from '../../lib/limits';
import {
  addLink,
  changeChain,
  moveLink,
  removeLink,
  useChainStore,
  writeLink,
} from '../../store/chainStore';

interface LinkProps {
  chainId: string;
  id: string;
  index: number;
}

/** It follows its own text alone, so a key draws one field however long the chain is. */
const LinkField = memo(function LinkField({ chainId, id, index }: LinkProps) {
  const text = useChainStore((state) => state.open[chainId]?.form.links[index]?.text ?? '');
  // A form of its own, or a browser's autofill reads every link again after each key.
  return (
    <View {...(Platform.OS === 'web' && { role: 'form', 'aria-label': `Step ${index + 1}` })}>
      <Field
        label={`Link ${index + 1}`}
        multiline
        value={text}
        limit={CHAIN_LINK_MAX}
        problem={linkProblem(text, index)}
        onChangeText={(typed) => writeLink(chainId, id, typed)}
      />
    </View>
  );
});

const Link = memo(function Link({ count, ...link }: LinkProps & { count: number }) {
  const { chainId, id, index } = link;
  const isChangePoint = useChainStore(
    (state) => state.open[chainId]?.form.changePointLinkId === id,
  );
  const [isAsking, setIsAsking] = useState(false);

  function askToRemove() {
    const text = useChainStore.getState().open[chainId]?.form.links[index]?.text;
    if (text?.trim()) setIsAsking(true);
    else removeLink(chainId, id);
  }

  return (
    <Panel>
      <LinkField {...link} />
      <LinkControls
        index={index}
        count={count}
        isChangePoint={isChangePoint}
        onToggleChangePoint={() =>
          changeChain(chainId, { changePointLinkId: isChangePoint ? null : id })
        }
        onMove={(direction) => moveLink(chainId, id, direction)}
        onDelete={askToRemove}
      />
      {isAsking && (
        <ConfirmDialog
          title={`Delete link ${index + 1}?`}
          body="Its text will be removed from the chain."
          action="Delete link"
          onConfirm={() => removeLink(chainId, id)}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </Panel>
  );
});

export function ChainLinks({ chainId }: { chainId: string }) {
  const ids = useChainStore(
    useShallow((state) => state.open[chainId]?.form.links.map((link) => link.id) ?? []),
  );
  return (
    <Section
      title="Links"
      hint="Thoughts, feelings, sensations and actions, in order. Mark the one where it could have gone differently."
    >
      {ids.map((id, index) => (
        <Link key={id} chainId={chainId} id={id} index={index} count={ids.length} />
      ))}
      {ids.length < CHAIN_LINKS_MAX ? (
        <Button icon="plus" title="Add link" onPress={() => addLink(chainId)} />
      ) : (
        <AppText color="secondary">
          A chain holds up to {CHAIN_LINKS_MAX} links. To go on, start another chain.
        </AppText>
      )}
    </Section>
  );
}
