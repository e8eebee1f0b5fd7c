import { StyleSheet } from 'react-native';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';

interface Props {
  title: string;
  spokenName?: string;
  /** Given when it folds something. */
  isExpanded?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** The link at the end of a header or a hint. Its width is steady, so a new title moves nothing. */
export function CardLink({ title, spokenName, isExpanded, disabled, onPress }: Props) {
  return (
    <Tap
      aria-label={spokenName ?? title}
      aria-expanded={isExpanded}
      disabled={disabled}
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
    minWidth: 76,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
});
