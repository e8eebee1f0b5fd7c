export type ScreenName =
  | 'TodayCard'
  | 'EditCard'
  | 'DayList'
  | 'DayDetail'
  | 'ChainList'
  | 'ChainEditor'
  | 'ReportSummary'
  | 'ReportReview'
  | 'ReportPreview'
  | 'SettingsList'
  | 'Items'
  | 'LockSetup';

export type TimingName = 'startup' | 'report';

export type ErrorCode =
  | 'startup'
  | 'crash'
  | 'load'
  | 'read'
  | 'save'
  | 'keepUnsaved'
  | 'discard'
  | 'delete'
  | 'changeItem'
  | 'print'
  | 'share'
  | 'billing'
  | 'lockRead'
  | 'lockCount'
  | 'lockWrite'
  | 'biometrics'
  | 'export'
  | 'restore'
  | 'erase'
  | 'cleanUp'
  | 'protection'
  | 'offline'
  | 'install'
  | 'crisisLink';

/** No field is free text, so nothing from the diary can fit in an event. */
export type TelemetryEvent =
  | { type: 'screen'; name: ScreenName }
  | { type: 'timing'; name: TimingName; milliseconds: number }
  | { type: 'error'; code: ErrorCode };
