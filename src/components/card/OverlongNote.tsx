import { useState } from 'react';
import { withoutMiddle } from '../../domain/card/cardForm';
import { NOTE_MAX } from '../../lib/limits';
import { characterCount, formatNumber } from '../../lib/text';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Message } from '../ui/Message';
import { Paragraphs } from '../ui/Paragraphs';

interface Props {
  note: string;
  onChange: (note: string) => void;
}

/** Stands in for the field when unsaved work holds a note that would freeze it. Nothing goes unasked. */
export function OverlongNote({ note, onChange }: Props) {
  const [isAsking, setIsAsking] = useState(false);
  const shortened = withoutMiddle(note);
  return (
    <>
      <Message
        text={`This note has ${formatNumber(characterCount(note))} characters, and the limit is ${formatNumber(NOTE_MAX)}. All of it is kept for now. Its start and its end are below.`}
      />
      <Button title="Keep the start and the end" onPress={() => setIsAsking(true)} />
      <Paragraphs selectable color="secondary" text={shortened} />
      {isAsking && (
        <ConfirmDialog
          title="Remove the middle of the note?"
          body="Only the start and the end that are shown will stay. You can then edit them and save."
          action="Remove the middle"
          onConfirm={() => onChange(shortened)}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
