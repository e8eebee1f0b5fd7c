import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_SIZE } from '../../lib/theme';
import type { SaveStatus } from '../../types/diary';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ConfirmDialog } from './ConfirmDialog';
import { layout } from './layout';
import { Message } from './Message';

interface Props {
  isDirty: boolean;
  isSaved: boolean;
  failure: { message: string; retry: SaveStatus | null } | null;
  onSave: (status: SaveStatus) => void;
  onDiscard: () => void;
}

export function SaveBar({ isDirty, isSaved, failure, onSave, onDiscard }: Props) {
  const [isDiscarding, setIsDiscarding] = useState(false);
  const retry = failure?.retry;

  function discard() {
    setIsDiscarding(false);
    onDiscard();
  }

  return (
    <>
      <Message text={failure?.message} />
      {(isDirty || isSaved || retry) && (
        <View style={[layout.spread, styles.state]}>
          {isDirty && <Message tone="note" text="Unsaved changes" />}
          {isSaved && <Message tone="done" text="Saved" />}
          {retry && <Button look="link" title="Retry" onPress={() => onSave(retry)} />}
          {isDirty && (
            <Button
              look="link"
              color="secondary"
              title="Discard"
              onPress={() => setIsDiscarding(true)}
            />
          )}
        </View>
      )}
      <ButtonRow>
        <Button title="Save draft" onPress={() => onSave('draft')} />
        <Button look="primary" title="Complete" onPress={() => onSave('complete')} />
      </ButtonRow>
      {isDiscarding && (
        <ConfirmDialog
          title="Discard unsaved changes?"
          body="Everything entered since the last save will be removed."
          action="Discard changes"
          onConfirm={discard}
          onCancel={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  state: { minHeight: TOUCH_SIZE, marginTop: -space.sm, marginBottom: -space.xs },
});
