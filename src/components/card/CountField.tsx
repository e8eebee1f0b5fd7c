import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { readCount } from '../../domain/card/answerRules';
import { COUNT_MAX, SHORT_ENTRY_MAX } from '../../lib/limits';
import { space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Message } from '../ui/Message';

interface Props {
  label: string;
  count: number | null;
  onChange: (count: number | null) => void;
}

export function CountField({ label, count, onChange }: Props) {
  const [typed, setTyped] = useState('');
  // What was typed shows only while it still agrees with the answer.
  const text = readCount(typed).count === count ? typed : String(count ?? '');

  function enter(entered: string) {
    setTyped(entered);
    onChange(readCount(entered).count);
  }

  return (
    <View style={styles.count}>
      <View style={layout.spread}>
        <AppText color="secondary">Times (optional)</AppText>
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            spokenName={`${label}, one fewer`}
            disabled={!count}
            onPress={() => enter(String((count ?? 1) - 1))}
          />
          <Field
            label={`${label} count`}
            showsLabel={false}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            value={text}
            limit={SHORT_ENTRY_MAX}
            onChangeText={enter}
            style={styles.field}
          />
          <IconButton
            icon="plus"
            spokenName={`${label}, one more`}
            disabled={count === COUNT_MAX}
            onPress={() => enter(String((count ?? 0) + 1))}
          />
        </View>
      </View>
      <Message text={readCount(text).problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  count: { marginTop: space.sm, gap: space.xs },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  field: { width: 84, textAlign: 'center' },
});
