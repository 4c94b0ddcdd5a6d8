export type SettingsRoutes = {
  Settings: undefined;
  Backup: undefined;
  Disclaimer: undefined;
  DeleteAll: undefined;
};
