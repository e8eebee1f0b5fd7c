import { useState } from 'react';
import { View } from 'react-native';
import { AppDialog } from '../../components/ui/AppDialog';
import { Heading } from '../../components/ui/Heading';
import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { layout } from '../../components/ui/layout';
import { Paragraphs } from '../../components/ui/Paragraphs';
import { TOPIC_MAX } from '../../lib/limits';
import { announce } from '../../store/noticeStore';
import { joinTopics, prepTextProblem, usePrepStore } from '../../store/prepStore';
import { PrepFailure } from './PrepFailure';

/**
 * Each key goes straight into the topic, so a lock or a closed app loses nothing. The text is held
 * inside the dialog: from outside it would arrive a render late, and move the cursor.
 */
function AdditionField({ earlier }: { earlier: string }) {
  const [addition, setAddition] = useState('');

  function add(text: string) {
    setAddition(text);
    usePrepStore.getState().write('toTalkAbout', joinTopics(earlier, text));
  }

  return (
    <Field
      label="To talk about"
      placeholder="It goes at the top of your report"
      multiline
      autoFocus
      value={addition}
      limit={TOPIC_MAX}
      problem={prepTextProblem('toTalkAbout', joinTopics(earlier, addition))}
      onChangeText={add}
    />
  );
}

function AdditionDialog({ onClose }: { onClose: () => void }) {
  const [earlier] = useState(() => usePrepStore.getState().typed.toTalkAbout);

  function close() {
    onClose();
    const { toTalkAbout, typed, failure } = usePrepStore.getState();
    const isAllStored = toTalkAbout === typed.toTalkAbout && !failure;
    if (toTalkAbout !== earlier && isAllStored) announce('Added to your next report.');
  }

  return (
    <AppDialog title="For your next session" hasInput onDismiss={close}>
      <AdditionField earlier={earlier} />
      <PrepFailure />
      <Button look="primary" title="Done" onPress={close} />
      {earlier.trim() !== '' && (
        <View style={layout.tight}>
          <Heading>Already there</Heading>
          <Paragraphs text={earlier} color="secondary" />
        </View>
      )}
    </AppDialog>
  );
}

/** A quiet link that adds a line to the next report's topic. */
export function AddToTalkAbout() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        look="link"
        icon="message-circle"
        title="Add something to talk about"
        style={layout.start}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <AdditionDialog onClose={() => setIsOpen(false)} /> : <PrepFailure />}
    </>
  );
}
