export interface SystemSettings {
  openAppSettings: () => Promise<void>;
  /** Null where exact alarms need no permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
