import type { LockIntent } from '../screens/settings/LockSetupScreen';
import type { Day } from '../types/diary';

export type TabRoutes = Record<'Today' | 'History' | 'Chains' | 'Reports' | 'Settings', undefined>;

export type StackRoutes = {
  DayList: undefined;
  DayDetail: { date: Day };
  EditCard: { date: Day };
  ChainList: undefined;
  ChainEditor: { id: string };
  ReportSummary: undefined;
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
