import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type ColorName } from '../../lib/theme';
import { AppText } from './AppText';
import { Heading } from './Heading';
import { layout } from './layout';

interface Props {
  title: string;
  hint?: string;
  color?: ColorName;
  children: ReactNode;
}

export function Section({ title, hint, color, children }: Props) {
  return (
    <View role="group" aria-label={title} collapsable={false} style={styles.section}>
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
});
