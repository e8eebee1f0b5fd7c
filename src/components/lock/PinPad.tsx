import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { isValidPin } from '../../domain/lock/lockRules';
import { PIN_MAX, PIN_MIN } from '../../lib/limits';
import { counted } from '../../lib/text';
import { colors, space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Message } from '../ui/Message';
import { panelStyles } from '../ui/Panel';
import { Tap } from '../ui/Tap';

interface Props {
  problem: string | null;
  /** A line that changes often, so it is not announced. */
  countdown?: string | null;
  /** True while the PIN is checked or stored, which takes a phone about a second. */
  isBusy: boolean;
  disabled?: boolean;
  onSubmit: (pin: string) => void;
}

export function PinPad({ problem, countdown, isBusy, disabled: isWaiting, onSubmit }: Props) {
  const disabled = isBusy || isWaiting;
  const [pin, setPin] = useState('');

  function submit() {
    setPin('');
    onSubmit(pin);
  }

  const digitKey = (digit: string) => (
    <Tap
      key={digit}
      aria-label={digit}
      quickRepeat="here"
      disabled={disabled}
      onPress={() => setPin((typed) => (typed + digit).slice(0, PIN_MAX))}
      style={[panelStyles.surface, styles.key]}
    >
      <AppText variant="sheetTitle">{digit}</AppText>
    </Tap>
  );

  return (
    <View style={styles.pad}>
      <View
        accessible
        role="img"
        aria-label={`${counted(pin.length, 'digit')} entered`}
        style={styles.dots}
      >
        {Array.from({ length: Math.max(PIN_MIN, pin.length) }, (_, index) => (
          <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
        ))}
      </View>
      <View style={styles.messages}>
        {isBusy && <ActivityIndicator aria-label="Working" color={colors.accent} />}
        <Message text={problem} />
        {countdown && <AppText color="amber">{countdown}</AppText>}
      </View>
      <View style={styles.keys}>
        {[...'123456789'].map(digitKey)}
        <Tap
          aria-label="Delete digit"
          quickRepeat="here"
          disabled={disabled || pin === ''}
          onPress={() => setPin(pin.slice(0, -1))}
          style={styles.key}
        >
          <Icon name="delete" color="text" size={24} />
        </Tap>
        {digitKey('0')}
        <Tap
          aria-label="Enter"
          disabled={disabled || !isValidPin(pin)}
          onPress={submit}
          style={[panelStyles.surface, styles.key, styles.enter]}
        >
          <Icon name="arrow-right" color="onAccent" size={24} />
        </Tap>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { width: '100%', maxWidth: 320, alignSelf: 'center', gap: space.md },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.md },
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 1, borderColor: colors.outline },
  filledDot: { backgroundColor: colors.accent, borderColor: colors.accent },
  messages: { minHeight: 40, alignItems: 'center', justifyContent: 'center' },
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  key: { flexBasis: '28%', flexGrow: 1, minHeight: 60, alignItems: 'center' },
  enter: { backgroundColor: colors.accent },
});
