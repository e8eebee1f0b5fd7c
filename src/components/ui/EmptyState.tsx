import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Panel } from './Panel';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, children }: Props) {
  return (
    <Panel style={styles.panel}>
      <Icon name={icon} color="lavender" size={32} />
      <AppText variant="row" style={layout.centredText}>
        {title}
      </AppText>
      <AppText color="secondary" style={layout.centredText}>
        {detail}
      </AppText>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', padding: space.xl },
});
