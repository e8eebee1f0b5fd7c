import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { space } from '../../lib/theme';

/** Below this width the panels go almost to the screen's edge. */
const ROOMY_WIDTH = 390;

interface Props {
  children: ReactNode;
}

/** Takes back most of the page's gutter, which a name needs to stand beside six cells. */
export function CardColumn({ children }: Props) {
  const margin = useWindowDimensions().width < ROOMY_WIDTH ? 2 : space.sm;
  const marginHorizontal = margin - space.gutter;
  return (
    <View style={{ marginHorizontal, marginVertical: space.sm - space.gutter, gap: space.sm }}>
      {children}
    </View>
  );
}
