import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { DayLinks } from '../../components/calendar/DayLinks';
import { DocumentOptionsPanel } from '../../components/report/DocumentOptionsPanel';
import { layout } from '../../components/ui/layout';
import { Section } from '../../components/ui/Section';
import { bothPeriodsOf } from '../../domain/report/rangeRules';
import { isWithin } from '../../lib/days';
import { useCardStore } from '../../store/cardStore';
import { useReportStore } from '../../store/reportStore';
import type { Day } from '../../types/diary';
import type { Report } from '../../types/report';

interface Props {
  report: Report;
}

export function BeforePrinting({ report: { current, chains } }: Props) {
  const navigation = useNavigation();
  const options = useReportStore((state) => state.options);
  const setOptions = useReportStore((state) => state.setOptions);
  const unsavedDays = useCardStore((state) => state.unsavedKeys).filter((day) =>
    isWithin(bothPeriodsOf(current), day),
  );
  const open = (date: Day) => navigation.navigate('EditCard', { date });

  return (
    <Section title="Before printing">
      <View style={layout.stack}>
        <DayLinks
          title="Unsaved changes, not in this report"
          color="amber"
          days={unsavedDays}
          onOpen={open}
        />
        <DayLinks title="Drafts" days={current.draftDays} onOpen={open} />
        <DayLinks title="Missing days" days={current.missingDays} onOpen={open} />
        <DocumentOptionsPanel options={options} chains={chains} onChange={setOptions} />
      </View>
    </Section>
  );
}
