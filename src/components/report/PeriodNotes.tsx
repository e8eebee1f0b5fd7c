import { View } from 'react-native';
import { rangeWithYear } from '../../lib/dayLabels';
import type { Report } from '../../types/report';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';

interface Props {
  report: Report;
}

/** The small print under the rows. */
export function PeriodNotes({ report }: Props) {
  const { previous, coverageChange, previousOnly, cardChanges } = report;
  const textsOf = (notes: { text: string }[]) => notes.map((note) => note.text);
  const notes = [
    [`Previous period, ${rangeWithYear(previous)}`, `${previous.text}. Change: ${coverageChange}.`],
    ['Only in the previous period', textsOf(previousOnly).join('; ')],
    ['Card changes', textsOf(cardChanges).join(' ')],
  ];
  return (
    <View style={layout.tight}>
      {notes.map(
        ([title, text]) =>
          text !== '' && (
            <AppText key={title} variant="caption" color="faint">
              <AppText variant="caption">{title}:</AppText> {text}
            </AppText>
          ),
      )}
    </View>
  );
}
