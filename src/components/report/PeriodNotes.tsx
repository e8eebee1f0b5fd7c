import { View } from 'react-native';
import { remarksOn } from '../../domain/report/remarks';
import { rangeWithYear } from '../../lib/dayLabels';
import type { Report } from '../../types/report';
import { AppText } from '../ui/AppText';

interface Props {
  report: Report;
}

/** The small print under the rows. */
export function PeriodNotes({ report }: Props) {
  const { previous, coverageChange } = report;
  const remarks = [
    {
      title: `Previous period, ${rangeWithYear(previous)}`,
      text: `${previous.text}. Change: ${coverageChange}.`,
    },
    ...remarksOn(report),
  ];
  return (
    <View>
      {remarks.map(({ title, text }) => (
        <AppText key={title} variant="caption" color="faint">
          <AppText variant="caption">{title}:</AppText> {text}
        </AppText>
      ))}
    </View>
  );
}
