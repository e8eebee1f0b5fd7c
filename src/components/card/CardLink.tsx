import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';

interface Props {
  title: string;
  spokenName?: string;
  /** Given when it folds something. */
  isExpanded?: boolean;
  onPress: () => void;
}

/** A link that is small enough to share a line with a header or a hint. */
export function CardLink({ title, spokenName, isExpanded, onPress }: Props) {
  return (
    <Tap
      aria-label={spokenName ?? title}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.action}
    >
      <AppText variant="item" color="accent">
        {title}
      </AppText>
      {isExpanded !== undefined && (
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="accent" size={16} />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
});
