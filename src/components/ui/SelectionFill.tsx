import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FADE_MS } from '../../lib/theme';

interface Props {
  style: StyleProp<ViewStyle>;
}

// It starts half visible, so the first frame already shows the tap. Reanimated honours reduced motion.
const FADE = FadeIn.duration(FADE_MS).withInitialValues({ opacity: 0.55 });

export function SelectionFill({ style }: Props) {
  return <Animated.View entering={FADE} style={style} />;
}
