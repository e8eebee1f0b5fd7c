import { useState } from 'react';
import { View } from 'react-native';
import { monthAndDay, shortDate } from '../../lib/dayLabels';
import type { ColorName } from '../../lib/theme';
import type { Day } from '../../types/diary';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';

const SHOWN_AT_FIRST = 7;

interface Props {
  title: string;
  days: Day[];
  color?: ColorName;
  onOpen: (day: Day) => void;
}

/** Names some days, each a tap from its card. Renders nothing when there are none. */
export function DayLinks({ title, days, color = 'secondary', onOpen }: Props) {
  const [showsAll, setShowsAll] = useState(false);
  if (days.length === 0) return null;
  const shown = showsAll ? days : days.slice(-SHOWN_AT_FIRST);
  return (
    <View style={layout.tight}>
      <AppText color={color}>{title}</AppText>
      <View style={layout.wrap}>
        {shown.map((day) => (
          <Button
            key={day}
            title={monthAndDay(day)}
            spokenName={`${title}: ${shortDate(day)}`}
            onPress={() => onOpen(day)}
          />
        ))}
        {shown.length < days.length && (
          <Button look="link" title={`Show all ${days.length}`} onPress={() => setShowsAll(true)} />
        )}
      </View>
    </View>
  );
}
