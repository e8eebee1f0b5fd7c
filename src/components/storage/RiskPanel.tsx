import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StorageRisk } from '../../types/storage';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { RISK_WORDS } from './riskWording';

interface Props {
  risk: StorageRisk;
  children: ReactNode;
}

export function RiskPanel({ risk, children }: Props) {
  const { title, detail } = RISK_WORDS[risk];
  return (
    <Panel>
      <View style={layout.tight}>
        <AppText variant="row">{title}</AppText>
        <AppText color="secondary">{detail}</AppText>
      </View>
      {children}
    </Panel>
  );
}
