export type SettingsParamList = {
  Settings: undefined;
};

export const SETTINGS_SCREENS = <></>;
