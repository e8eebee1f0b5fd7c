import type { LockIntent } from '../screens/settings/LockSetupScreen';
import type { Day } from '../types/diary';

export const TAB_NAMES = ['Today', 'History', 'Chains', 'Reports', 'Settings'] as const;
export type TabName = (typeof TAB_NAMES)[number];
export type TabRoutes = Record<TabName, undefined>;

export type StackRoutes = {
  TodayCard: undefined;
  DayList: undefined;
  DayDetail: { date: Day };
  EditCard: { date: Day };
  ChainList: undefined;
  ChainEditor: { id: string };
  ReportSummary: undefined;
  ReportReview: undefined;
  ReportPreview: undefined;
  SettingsList: undefined;
  Items: undefined;
  LockSetup: { intent: LockIntent };
};

// This types useNavigation(), so screens need not import from the layer above them.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends TabRoutes, StackRoutes {}
  }
}
