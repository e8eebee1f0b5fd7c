import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  problem: { icon: 'alert-circle', color: 'coral', role: 'alert' },
  done: { icon: 'check', color: 'accent', role: 'status' },
  note: { icon: 'clock', color: 'amber', role: undefined },
} as const;

interface Props {
  text: string | null | undefined;
  tone?: keyof typeof TONES;
}

/** Renders nothing while there is no text. */
export function Message({ text, tone = 'problem' }: Props) {
  const { icon, color, role } = TONES[tone];
  useAnnouncement(role ? text : null);
  if (!text) return null;
  return (
    <View style={styles.message}>
      <Icon name={icon} color={color} size={18} />
      <AppText role={role} color={color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: space.sm, flexShrink: 1 },
});
