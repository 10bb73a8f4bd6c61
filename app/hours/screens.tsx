import { MODAL_OPTIONS, Stack } from "@/app/navigation/stack";
import type { LocalDate } from "@/shared/scheduling/local-date";
import type { ClosedPeriod } from "@/shared/schemas/closed-period";
import type { Shift, ShiftOverride } from "@/shared/schemas/hours";
import type { TimeOff } from "@/shared/schemas/time-off";
import { ClosedDatesScreen } from "./closed-dates/closed-dates-screen";
import { ClosedPeriodFormScreen } from "./closed-dates/closed-period-form-screen";
import { ShiftOverrideFormScreen } from "./overrides/shift-override-form-screen";
import { TimeOffFormScreen } from "./time-off/time-off-form-screen";
import { WorkingHoursScreen } from "./weekly/working-hours-screen";

export type HoursParamList = {
  WorkingHours: { staffId: string };
  /** Edits `timeOff`, or else creates time off: one hour from `startAt`, or without it the whole of today. */
  TimeOffForm: { staffId: string; startAt?: string; timeOff?: Omit<TimeOff, "staffId"> };
  /** Without `shiftOverride`, the form creates one for `date`, which defaults to tomorrow. */
  ShiftOverrideForm: { staffId: string; weeklyShifts: Shift[]; shiftOverride?: ShiftOverride; date?: LocalDate };
  ClosedDates: undefined;
  /** Without `closedPeriod`, the form creates one for `date`, which defaults to tomorrow. */
  ClosedPeriodForm: { closedPeriod?: ClosedPeriod; date?: LocalDate };
};

export const HOURS_SCREENS = (
  <>
    <Stack.Screen name="WorkingHours" component={WorkingHoursScreen} />
    <Stack.Screen name="TimeOffForm" component={TimeOffFormScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="ShiftOverrideForm" component={ShiftOverrideFormScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="ClosedDates" component={ClosedDatesScreen} />
    <Stack.Screen name="ClosedPeriodForm" component={ClosedPeriodFormScreen} options={MODAL_OPTIONS} />
  </>
);
