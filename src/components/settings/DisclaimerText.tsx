import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme';
import type { StorageRisk } from '../../types/storage';
import { RISK_WORDS } from '../storage/riskWording';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';

interface Point {
  icon: IconName;
  title: string;
  detail: string;
}

const POINTS: Point[] = [
  {
    icon: 'book-open',
    title: 'For self-tracking',
    detail:
      'Use it to record your days and talk them over with your care team. It gives no medical advice, diagnosis or treatment.',
  },
  {
    icon: 'life-buoy',
    title: 'Nobody monitors it',
    detail: 'In immediate danger, call 911 or your local emergency services.',
  },
];

const STAYS_HERE: Point = {
  icon: 'shield',
  title: 'It stays on this device',
  detail:
    'There is no account and no cloud copy. A lost phone means a lost diary, unless you make a backup in Settings.',
};

interface Props {
  risk: StorageRisk | null;
}

export function DisclaimerText({ risk }: Props) {
  // A diary that a browser may evict still stays on the device. The other risks replace the promise.
  const storage: Point =
    risk && risk !== 'evictable' ? { icon: 'alert-circle', ...RISK_WORDS[risk] } : STAYS_HERE;
  return (
    <Panel style={styles.panel}>
      {[...POINTS, storage].map(({ icon, title, detail }) => (
        <View key={title} style={styles.point}>
          <Icon name={icon} color="accent" size={24} />
          <View style={[layout.fill, layout.tight]}>
            <AppText variant="row">{title}</AppText>
            <AppText color="secondary">{detail}</AppText>
          </View>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.lg, gap: space.gutter },
  point: { flexDirection: 'row', gap: space.md },
});
