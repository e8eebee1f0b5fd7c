import { StyleSheet, View } from 'react-native';
import type { Scale } from '../../domain/card/answerWording';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';

interface Props {
  scale: Scale;
}

/** Screen readers hear these words on the radios themselves. */
export function ScaleEnds({ scale }: Props) {
  return (
    <View aria-hidden style={[layout.spread, styles.ends]}>
      <AppText variant="small" color="faint">
        0 {scale.low}
      </AppText>
      <AppText variant="small" color="faint">
        {scale.max} {scale.high}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ends: { marginBottom: -8 },
});
