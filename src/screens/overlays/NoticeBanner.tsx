import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/ui/IconButton';
import { layout } from '../../components/ui/layout';
import { Message } from '../../components/ui/Message';
import { colors, space } from '../../lib/theme';
import { useNoticeStore } from '../../store/noticeStore';

/** It takes its own room above the screen, so it never covers Crisis help. */
export function NoticeBanner() {
  const failure = useNoticeStore((state) => state.failure);
  const dismiss = useNoticeStore((state) => state.dismiss);
  const { top } = useSafeAreaInsets();
  if (!failure) return null;
  return (
    <View style={[styles.banner, { paddingTop: top + space.xs, marginBottom: -top }]}>
      <View style={[layout.column, layout.row]}>
        <View style={layout.fill}>
          <Message text={failure} />
        </View>
        <IconButton icon="x" spokenName="Dismiss" onPress={dismiss} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    zIndex: 1,
    paddingBottom: space.xs,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.coral,
  },
});
