import { createContext, useContext, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, SMALL_PHONE_WIDTH, space } from '../../lib/theme';
import { FormScroll } from './FormScroll';
import { layout } from './layout';
import { AboveKeyboard } from './softKeyboard';

/** Drawn between a page's content and its bottom bar, where it covers nothing and moves neither. */
export const PageNotice = createContext<ReactNode>(null);

/** A context, so that a keyboard that resizes the window does not redraw every row. */
export const IsSmallPhone = createContext(false);

interface Props {
  /** These two stay in place while the content scrolls. */
  top?: ReactNode;
  bottom?: ReactNode;
  /** False when the content is a list or a document that scrolls itself. */
  scrolls?: boolean;
  /** True when no tab bar keeps the page clear of the home bar. */
  standsAlone?: boolean;
  /** When it changes, the content starts again from its top. */
  contentKey?: string;
  children: ReactNode;
}

export function Page(props: Props) {
  const { top, bottom, scrolls = true, standsAlone = false, contentKey, children } = props;
  const insets = useSafeAreaInsets();
  const isSmallPhone = useWindowDimensions().width < SMALL_PHONE_WIDTH;
  const notice = useContext(PageNotice);
  const [barHeight, setBarHeight] = useState(0);
  const content = <IsSmallPhone value={isSmallPhone}>{children}</IsSmallPhone>;
  return (
    <View
      style={[
        styles.page,
        { paddingTop: insets.top, paddingBottom: standsAlone ? insets.bottom : 0 },
      ]}
    >
      {top && (
        <View style={styles.top}>
          <View style={[layout.column, layout.spread]}>{top}</View>
        </View>
      )}
      {scrolls ? (
        <FormScroll
          key={contentKey}
          barHeight={barHeight}
          style={layout.fill}
          contentContainerStyle={[layout.column, styles.content]}
          keyboardShouldPersistTaps="handled"
        >
          {content}
        </FormScroll>
      ) : (
        content
      )}
      <AboveKeyboard onHeight={setBarHeight}>
        {notice}
        {bottom && (
          <View style={styles.bottom}>
            <View style={[layout.column, layout.tight, isSmallPhone && styles.narrowGutter]}>
              {bottom}
            </View>
          </View>
        )}
      </AboveKeyboard>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  top: { borderBottomWidth: 1, borderColor: colors.border },
  content: { paddingVertical: space.gutter, gap: space.xl },
  narrowGutter: { paddingHorizontal: space.sm },
  bottom: {
    backgroundColor: colors.page,
    borderTopWidth: 1,
    borderColor: colors.border,
    paddingVertical: space.sm,
  },
});
