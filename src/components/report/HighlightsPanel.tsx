import { View } from 'react-native';
import { space } from '../../lib/theme';
import type { HighlightList } from '../../types/report';
import { AppText } from '../ui/AppText';
import { Heading } from '../ui/Heading';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';

interface Props {
  highlights: HighlightList[];
}

export function HighlightsPanel({ highlights }: Props) {
  return (
    <Panel style={{ gap: space.gutter }}>
      {highlights.map(({ title, lines, otherwise }) => (
        <View key={title} style={layout.tight}>
          <Heading>{title}</Heading>
          {lines.length === 0 && <AppText color="secondary">{otherwise}</AppText>}
          {lines.map((line) => (
            <View key={line.itemId} style={layout.spread}>
              <AppText variant="row">{line.title}</AppText>
              <AppText color="secondary">{line.text}</AppText>
            </View>
          ))}
        </View>
      ))}
    </Panel>
  );
}
