import { useState } from 'react';
import { withLinks } from '../../domain/chains/chainRules';
import { moveOneStep } from '../../lib/lists';
import { storableText } from '../../lib/text';
import type { ChainForm } from '../../types/chain';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Section } from '../ui/Section';
import { LinkEditor } from './LinkEditor';

interface Props {
  form: ChainForm;
  onEdit: (change: (form: ChainForm) => ChainForm) => void;
  onAdd: () => void;
}

export function LinkList({ form, onEdit, onAdd }: Props) {
  const [deletingId, setDeletingId] = useState<string | null>(null);
  const editLinks = (change: (links: ChainForm['links']) => ChainForm['links']) =>
    onEdit((latest) => withLinks(latest, change(latest.links)));

  function remove(id: string) {
    setDeletingId(null);
    editLinks((links) => links.filter((link) => link.id !== id));
  }

  return (
    <Section
      title="Links"
      hint="Thoughts, feelings, sensations and actions, in order. Mark the one where it could have gone differently."
    >
      {form.links.map(({ id, text }, index) => (
        <LinkEditor
          key={id}
          text={text}
          index={index}
          count={form.links.length}
          isChangePoint={form.changePointLinkId === id}
          onChangeText={(typed) =>
            editLinks((links) =>
              links.map((link) => (link.id === id ? { id, text: storableText(typed) } : link)),
            )
          }
          onToggleChangePoint={() =>
            onEdit((latest) => ({
              ...latest,
              changePointLinkId: latest.changePointLinkId === id ? null : id,
            }))
          }
          onMove={(direction) => editLinks((links) => moveOneStep(links, index, direction))}
          onDelete={() => (text.trim() === '' ? remove(id) : setDeletingId(id))}
        />
      ))}
      <Button icon="plus" title="Add link" onPress={onAdd} />
      {deletingId && (
        <ConfirmDialog
          title="Delete this link?"
          body="Its text will be removed from the chain."
          action="Delete link"
          onConfirm={() => remove(deletingId)}
          onCancel={() => setDeletingId(null)}
        />
      )}
    </Section>
  );
}
