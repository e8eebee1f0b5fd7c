import { useId, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, space } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { panelStyles } from './Panel';
import { Paragraphs } from './Paragraphs';
import { Tap } from './Tap';

interface Props {
  title: string;
  /** A line that stands out, above the detail. */
  highlight?: string;
  detail?: string;
  badge?: ReactNode;
  spokenName?: string;
  /** For a row on a surface of its own colour, such as a dialog. */
  isOutlined?: boolean;
  onPress: () => void;
}

export function ListRow({
  title,
  highlight,
  detail,
  badge,
  spokenName,
  isOutlined,
  onPress,
}: Props) {
  const id = useId();
  const lines = [highlight, detail].filter(Boolean).join('. ');
  // A button is read by its name alone, so the lines below it follow as its description.
  const description =
    Platform.OS === 'web' ? { 'aria-describedby': id } : { accessibilityHint: lines };

  return (
    <Tap
      aria-label={spokenName ?? title}
      {...(lines !== '' && description)}
      onPress={onPress}
      style={[panelStyles.surface, layout.tight, styles.row, isOutlined && styles.outlined]}
    >
      <View style={layout.row}>
        <View style={[layout.fill, layout.spread, styles.heading]}>
          <AppText variant="row">{title}</AppText>
          {badge}
        </View>
        <Icon name="chevron-right" color="faint" />
      </View>
      {lines !== '' && (
        <View id={id} style={layout.tight}>
          {Boolean(highlight) && (
            <AppText variant="small" color="aqua">
              {highlight}
            </AppText>
          )}
          {detail ? <Paragraphs variant="small" color="secondary" text={detail} /> : null}
        </View>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, padding: space.md },
  heading: { rowGap: space.xs },
  outlined: { borderColor: colors.outline },
});
