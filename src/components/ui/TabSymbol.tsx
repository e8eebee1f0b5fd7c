import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../lib/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  isOpen: boolean;
}

/** The open tab's icon sits on a pill, so it shows by shape as well as colour. */
export function TabSymbol({ icon, isOpen }: Props) {
  return (
    <View style={[styles.pill, isOpen && styles.open]}>
      <Icon name={icon} color={isOpen ? 'onAccent' : 'faint'} size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    width: 46,
    height: 26,
    borderRadius: radius.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
  open: { backgroundColor: colors.accent },
});
