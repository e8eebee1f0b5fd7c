import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { layout } from '../../components/ui/layout';
import { Message } from '../../components/ui/Message';
import { colors, space } from '../../lib/theme';
import { dismissNotice, useNoticeStore } from '../../store/noticeStore';

/** Long enough to read two lines and reach Undo. */
const SUCCESS_SHOWN_MS = 12_000;

export function NoticeBanner() {
  const notice = useNoticeStore((state) => state.notice);
  useEffect(() => {
    if (notice?.tone !== 'done') return;
    const timer = setTimeout(dismissNotice, SUCCESS_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice]);
  if (!notice) return null;

  const undo = notice.tone === 'done' && notice.undo;
  return (
    <View style={[styles.banner, styles[notice.tone]]}>
      <View style={[layout.column, layout.row, styles.content]}>
        <View style={[layout.fill, layout.spread]}>
          <Message tone={notice.tone} text={notice.text} />
          {undo && (
            <Button
              look="link"
              color="text"
              title="Undo"
              onPress={() => {
                dismissNotice();
                undo();
              }}
            />
          )}
        </View>
        <IconButton icon="x" spokenName="Dismiss" onPress={dismissNotice} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: space.xs, backgroundColor: colors.card, borderTopWidth: 1 },
  done: { borderColor: colors.accent },
  problem: { borderColor: colors.coral },
  content: { paddingRight: space.sm },
});
