export type SettingsRoutes = {
  Settings: undefined;
  LeadDays: undefined;
  Backup: undefined;
  Disclaimer: undefined;
  DeleteAll: undefined;
  Recovery: undefined;
};
