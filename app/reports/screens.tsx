export type ReportsParamList = {
  Reports: undefined;
};

export const REPORTS_SCREENS = <></>;
