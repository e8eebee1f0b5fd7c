import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { AppText } from './AppText';
import { choiceKeyProps, unreachableProps } from './keyboardAccess';
import { layout } from './layout';
import { Tap } from './Tap';

interface Props {
  title: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control; the switch in it only shows the state. */
export function SwitchRow({ title, hint, isOn, onChange }: Props) {
  return (
    <Tap
      role="switch"
      aria-label={title}
      accessibilityHint={hint}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={layout.row}
      {...choiceKeyProps(true)}
    >
      <View style={layout.fill}>
        <AppText variant="row">{title}</AppText>
        {hint && (
          <AppText variant="small" color="secondary">
            {hint}
          </AppText>
        )}
      </View>
      <View aria-hidden style={styles.indicator} {...unreachableProps(true)}>
        <Switch value={isOn} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
