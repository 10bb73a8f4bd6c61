import { useGetCalendarQuery } from "@/lib/api/calendar";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { InstantRange } from "@/shared/schemas/common";
import type { Membership } from "@/shared/schemas/user";
import { findWorkConflict } from "./find-work-conflict";

interface WorkConflictState {
  /** Undefined until the calendar has loaded. */
  conflict: ReturnType<typeof findWorkConflict> | undefined;
  isFetching: boolean;
}

export function useWorkConflict(appointment: InstantRange, membership: Membership): WorkConflictState {
  const { business, businessId, staffId } = membership;
  const date = toLocalDate(Date.parse(appointment.startAt), business.timeZone);
  // The second date covers an appointment that runs past midnight.
  const { currentData: calendar, isFetching } = useGetCalendarQuery({ businessId, staffId, date, dayCount: 2 });
  return { conflict: calendar && findWorkConflict(appointment, calendar.columns), isFetching };
}
