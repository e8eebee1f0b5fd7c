import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { colors } from '../../lib/theme';
import { useLockStore } from '../../store/lockStore';
import { usePreferencesStore } from '../../store/preferencesStore';

/** What the app switcher shows while a lock is set. */
export function PrivacyCover() {
  const hasLock = usePreferencesStore((state) => state.lockMode !== 'none');
  const isInFront = useLockStore((state) => state.isInFront);
  if (!hasLock || isInFront) return null;
  return (
    <View testID="privacy-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
      <Icon name="lock" color="faint" size={40} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: colors.page, alignItems: 'center', justifyContent: 'center' },
});
