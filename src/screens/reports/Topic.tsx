import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Heading } from '../../components/ui/Heading';
import { layout } from '../../components/ui/layout';
import { space, TOUCH_SIZE } from '../../lib/theme';
import { usePrepStore } from '../../store/prepStore';
import { PrepField } from './PrepField';

export function Topic() {
  const isEmpty = usePrepStore((state) => state.toTalkAbout === '');
  const clearTopic = usePrepStore((state) => state.clearTopic);
  return (
    <View>
      <View style={[layout.spread, styles.header]}>
        <Heading>To talk about</Heading>
        {!isEmpty && (
          <Button look="link" title="Clear" spokenName="Clear the topic" onPress={clearTopic} />
        )}
      </View>
      <PrepField
        field="toTalkAbout"
        label="To talk about"
        showsLabel={false}
        placeholder="What do you want to bring up?"
        multiline
        style={styles.text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall without Clear, or the first letter would move the field.
  header: { minHeight: TOUCH_SIZE, marginTop: -space.sm },
  text: { minHeight: 48 },
});
