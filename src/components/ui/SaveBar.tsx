import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_SIZE } from '../../lib/theme';
import type { SaveStatus } from '../../types/diary';
import { AppText } from './AppText';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { Message } from './Message';
import { Tap } from './Tap';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  isDirty: boolean;
  isSaved: boolean;
  failure: { message: string; retry: SaveStatus | null } | null;
  /** The state line's words while there is nothing else to say. */
  restingWords: string;
  onSave: (status: SaveStatus) => void;
  onDiscard: () => void;
  /** Offered in Discard's place while nothing has changed. */
  onCancel?: () => void;
}

function SmallLink({ title, onPress }: { title: string; onPress: () => void }) {
  return (
    <Tap aria-label={title} onPress={onPress} style={styles.link}>
      <AppText variant="caption" color="accent" style={styles.linkTitle}>
        {title}
      </AppText>
    </Tap>
  );
}

/** The state line is always there, so the first answer moves nothing. */
export function SaveBar(props: Props) {
  const { isDirty, isSaved, failure, restingWords, onSave, onDiscard, onCancel } = props;
  const [isDiscarding, setIsDiscarding] = useState(false);
  const retry = failure?.retry;
  useAnnouncement(isSaved ? 'Saved' : null);

  function discard() {
    setIsDiscarding(false);
    onDiscard();
  }

  return (
    <>
      <Message text={failure?.message} />
      <View style={styles.state}>
        <AppText
          role="status"
          variant="caption"
          color={isDirty ? 'amber' : isSaved ? 'accent' : 'secondary'}
          style={styles.words}
        >
          {isDirty ? 'Unsaved changes' : isSaved ? 'Saved' : restingWords}
        </AppText>
        {retry && <SmallLink title="Retry" onPress={() => onSave(retry)} />}
        {isDirty && <SmallLink title="Discard" onPress={() => setIsDiscarding(true)} />}
        {!isDirty && onCancel && <SmallLink title="Cancel" onPress={onCancel} />}
      </View>
      {/* One row at any text size: stacked, the two would take a third of a small screen. */}
      <View style={styles.buttons}>
        <Button title="Save draft" onPress={() => onSave('draft')} style={styles.draft} />
        <Button
          look="primary"
          title="Complete"
          onPress={() => onSave('complete')}
          style={styles.complete}
        />
      </View>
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
  state: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: TOUCH_SIZE,
    marginTop: -space.sm,
    marginBottom: -space.xs,
  },
  words: { flexGrow: 1 },
  link: { minWidth: TOUCH_SIZE, paddingLeft: space.sm, alignItems: 'flex-end' },
  linkTitle: { fontWeight: '600' },
  buttons: { flexDirection: 'row', gap: space.sm },
  draft: { flex: 1 },
  complete: { minWidth: '48.5%' },
});
