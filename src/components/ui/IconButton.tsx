import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../lib/theme';
import { Icon, type IconName } from './Icon';
import { Tap, type QuickRepeat } from './Tap';

interface Props {
  icon: IconName;
  spokenName: string;
  onPress: () => void;
  disabled?: boolean;
  quickRepeat?: QuickRepeat;
}

export function IconButton({ icon, spokenName, onPress, disabled, quickRepeat }: Props) {
  return (
    <Tap
      aria-label={spokenName}
      onPress={onPress}
      quickRepeat={quickRepeat}
      disabled={disabled}
      style={styles.button}
    >
      <Icon name={icon} color="text" size={22} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_SIZE, alignItems: 'center' },
});
