import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { CardLink } from './CardLink';

interface Props {
  text: string;
  links?: { title: string; spokenName?: string; onPress: () => void }[];
  isWarning?: boolean;
}

/** One line above the card: a few words, and where they lead. */
export function CardHint({ text, links = [], isWarning }: Props) {
  return (
    <View style={[styles.hint, isWarning && styles.warning]}>
      <AppText color={isWarning ? 'amber' : 'secondary'} style={styles.text}>
        {text}
      </AppText>
      {links.map((link) => (
        <CardLink key={link.spokenName ?? link.title} {...link} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: 9,
    columnGap: space.sm,
  },
  warning: { borderRadius: radius.button, backgroundColor: colors.amberShade },
  text: { flexGrow: 1, paddingVertical: space.sm },
});
