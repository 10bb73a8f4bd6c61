import type { TimeOff } from "@/shared/schemas/time-off";

export type HoursParamList = {
  WorkingHours: { staffId: string };
  TimeOffForm: { staffId: string; startAt?: string; timeOff?: Omit<TimeOff, "staffId"> };
  ClosedDates: undefined;
};

export const HOURS_SCREENS = <></>;
