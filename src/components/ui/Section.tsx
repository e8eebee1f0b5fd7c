import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { space, type ColorName } from '../../lib/theme';
import { AppText } from './AppText';
import { Heading } from './Heading';
import { layout } from './layout';

interface Props {
  title: string;
  hint?: string;
  color?: ColorName;
  /** Lets a browser skip the section while it is out of view. Scrolling is then less even. */
  isSkippable?: boolean;
  children: ReactNode;
}

export function Section({ title, hint, color, isSkippable, children }: Props) {
  return (
    <View role="group" aria-label={title} style={[styles.section, isSkippable && styles.skippable]}>
      <View style={layout.tight}>
        <Heading color={color}>{title}</Heading>
        {hint && (
          <AppText variant="small" color="faint">
            {hint}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  skippable: Platform.select<object>({
    web: { contentVisibility: 'auto', containIntrinsicSize: 'auto 600px' },
    default: {},
  }),
});
