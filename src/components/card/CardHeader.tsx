import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FREE_LIMIT_WORDS } from '../../domain/access/accessRules';
import { cardTitle } from '../../domain/card/cardWording';
import { space, TOUCH_SIZE, typeScale } from '../../lib/theme';
import type { Day } from '../../types/diary';
import { DayPickerDialog } from '../calendar/DayPickerDialog';
import { CrisisButton } from '../crisis/CrisisButton';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Tap } from '../ui/Tap';
import { longestWordWidth } from './wordWidth';

/** With the button's icon and gaps. */
const CRISIS_SIZES = { fontSize: typeScale.row.fontSize, leastEms: 0, extra: 28 };

interface Props {
  date: Day;
  today: Day;
  earliest: Day | null;
  onChangeDate: (date: Day) => void;
  onBack?: () => void;
  onCrisisHelp: () => void;
}

/** The card's top bar. It stays one row at any text size: its words wrap instead. */
export function CardHeader({ date, today, earliest, onChangeDate, onBack, onCrisisHelp }: Props) {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <View style={styles.header}>
      {onBack && (
        <View style={styles.back}>
          <IconButton icon="arrow-left" spokenName="Back" onPress={onBack} />
        </View>
      )}
      <View style={styles.date}>
        <AppText
          role="heading"
          aria-level={1}
          variant="sheetTitle"
          color={date === today ? 'text' : 'amber'}
          maxFontSizeMultiplier={2}
          style={styles.title}
        >
          {cardTitle(date, today)}
        </AppText>
        {/* Laid over the heading, so that the date is tapped but still read aloud. */}
        <Tap aria-label="Choose a date" onPress={() => setIsPicking(true)} style={styles.picker}>
          <Icon name="chevron-down" color="accent" size={18} />
        </Tap>
      </View>
      <View style={[styles.crisis, { minWidth: longestWordWidth('Crisis', CRISIS_SIZES) }]}>
        <CrisisButton onPress={onCrisisHelp} />
      </View>
      {isPicking && (
        <DayPickerDialog
          title="Choose a day"
          selected={date}
          earliest={earliest}
          latest={today}
          footnote={earliest && FREE_LIMIT_WORDS.history}
          onPick={onChangeDate}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, flexDirection: 'row', alignItems: 'center', marginHorizontal: -3 },
  back: { marginLeft: -space.md },
  date: { flexShrink: 1, minHeight: TOUCH_SIZE, justifyContent: 'center', paddingRight: 22 },
  title: { fontSize: 18, lineHeight: 22 },
  picker: { position: 'absolute', inset: 0, alignItems: 'flex-end' },
  crisis: { flexShrink: 1, marginLeft: 'auto', paddingLeft: space.xs },
});
