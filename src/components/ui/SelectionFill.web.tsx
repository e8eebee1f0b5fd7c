import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, FADE_MS } from '../../lib/theme';

interface Props {
  style: StyleProp<ViewStyle>;
}

/** A CSS fade keeps Reanimated out of the browser's launch. index.html honours reduced motion. */
export function SelectionFill({ style }: Props) {
  return <View style={[style, styles.fade]} />;
}

const styles = StyleSheet.create({
  fade: {
    animationDuration: `${FADE_MS}ms`,
    animationKeyframes:
      // Not opacity, which would make the browser re-layer the whole card.
      [{ from: { backgroundColor: colors.secondary } }],
  } as ViewStyle,
});
