import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';
import { colors, type ColorName } from '../../lib/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decoration only: hidden, or its glyph would leak into the control's spoken name. */
export function Icon({ name, color = 'secondary', size = 20 }: Props) {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather name={name} size={size} color={colors[color]} />
    </View>
  );
}
