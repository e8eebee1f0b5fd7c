import { StyleSheet, View } from 'react-native';
import { CustomDates } from '../../components/report/CustomDates';
import { PeriodChips } from '../../components/report/PeriodChips';
import { WeekdayDialog, weekdayTitle } from '../../components/report/WeekdayDialog';
import { Button } from '../../components/ui/Button';
import { Heading } from '../../components/ui/Heading';
import { layout } from '../../components/ui/layout';
import { Message } from '../../components/ui/Message';
import { space, TOUCH_SIZE } from '../../lib/theme';
import { useReportStore } from '../../store/reportStore';
import { usePeriod } from './usePeriod';

export function PeriodChooser() {
  const { access, custom, period, problem } = usePeriod();
  const isAskingWeekday = useReportStore((state) => state.isAskingWeekday);
  const { choosePreset, askWeekday, chooseWeekday, editCustom } = useReportStore.getState();
  const weekday = period.preset === 'session' ? period.weekday : null;

  return (
    <View style={layout.stack}>
      <View style={[layout.spread, styles.title]}>
        <Heading variant="title">Reports</Heading>
        {weekday !== null && (
          <Button
            look="link"
            title={`Session on ${weekdayTitle(weekday)}s`}
            onPress={() => askWeekday(true)}
          />
        )}
      </View>
      <PeriodChips selected={period.preset} access={access} onSelect={choosePreset} />
      {period.preset === 'custom' && (
        <CustomDates range={custom} today={access.today} onChange={editCustom} />
      )}
      <Message text={problem} />
      {isAskingWeekday && (
        <WeekdayDialog
          selected={weekday}
          onPick={chooseWeekday}
          onClose={() => askWeekday(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall without the link, so that the periods never move under a finger.
  title: { minHeight: TOUCH_SIZE, marginTop: -space.sm, marginBottom: -space.xs },
});
