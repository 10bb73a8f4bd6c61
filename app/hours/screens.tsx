export type HoursParamList = {
  WorkingHours: { staffId: string };
  TimeOffForm: { staffId: string; startAt?: string };
  ClosedDates: undefined;
};

export const HOURS_SCREENS = <></>;
