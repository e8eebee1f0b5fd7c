import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';

const POINTS: [IconName, string, string][] = [
  [
    'book-open',
    'For self-tracking',
    'Use it to record your days and talk them over with your care team. It gives no medical advice, diagnosis or treatment.',
  ],
  [
    'life-buoy',
    'Nobody monitors it',
    'In immediate danger, call 911 or your local emergency services.',
  ],
  [
    'shield',
    'It stays on this device',
    'There is no account and no cloud copy. A lost phone means a lost diary, unless you make a backup in Settings.',
  ],
];

export function DisclaimerText() {
  return (
    <Panel style={styles.panel}>
      {POINTS.map(([icon, title, detail]) => (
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
