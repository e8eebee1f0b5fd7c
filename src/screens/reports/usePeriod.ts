import { periodInForce, periodProblem } from '../../domain/report/rangeRules';
import { useAccess } from '../../hooks/useAccess';
import { usePrepStore } from '../../store/prepStore';
import { useReportStore } from '../../store/reportStore';

export function usePeriod() {
  const access = useAccess();
  const reportPreset = usePrepStore((state) => state.reportPreset);
  const sessionWeekday = usePrepStore((state) => state.sessionWeekday);
  const custom = useReportStore((state) => state.custom);
  const period = periodInForce({ reportPreset, sessionWeekday }, custom, access);
  return { access, custom, period, problem: periodProblem(period, access.today) };
}
