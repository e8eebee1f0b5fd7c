import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform, Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../../lib/theme';
import { Heading } from '../ui/Heading';
import { layout } from '../ui/layout';
import { ModalContent } from '../ui/ModalContent';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

// The library's own background and handle announce themselves as unnamed sliders.
function Background({ style }: Pick<ViewProps, 'style'>) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

/** Open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: Props) {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    }).remove;
  }, [onClose]);

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <ModalContent name={title} onDismiss={onClose} style={layout.fill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={insets.top + space.xl}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[layout.column, styles.content, { paddingBottom: insets.bottom + space.xl }]}
            >
              <Heading variant="sheetTitle">{title}</Heading>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </ModalContent>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: space.sm,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  content: { gap: space.gutter },
});
