import type { Member } from "@/server/access/membership";
import { buildBookingTimes, toOccupiedInterval, type BookingTimes } from "@/server/bookings/booking-times";
import { listCandidateStaffIds } from "@/server/bookings/list-candidate-staff-ids";
import type { Database } from "@/server/db/database";
import { getFirstRow } from "@/server/db/get-first-row";
import { NotFoundError } from "@/server/http/errors";
import { loadStaffSchedules } from "@/server/schedule/load-schedules";
import { findBookingConflict, type BookingConflict } from "@/shared/scheduling/booking-conflict";
import { listRecurringStarts } from "@/shared/scheduling/recurrence";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { PreviewSeriesInput } from "@/shared/schemas/series";
import type { Service } from "@/shared/schemas/service";
import { validateLastStart } from "./validate-last-start";

export interface PlannedVisit {
  times: BookingTimes;
  conflict: BookingConflict | null;
}

/** Returns the times and the conflict of every visit, earliest first. One query loads the schedule for all of them. */
export async function planSeries(
  db: Database,
  member: Member,
  service: Service,
  input: PreviewSeriesInput,
): Promise<PlannedVisit[]> {
  if (service.archived) throw new NotFoundError("service", service.id);
  const staffIds = await listCandidateStaffIds(db, service, input.staffId, member);

  const { timeZone } = member.business;
  const starts = listRecurringStarts(Date.parse(input.startAt), input.recurrence, timeZone);
  const lastStartMs = Math.max(...starts);
  validateLastStart(lastStartMs, "recurrence.visitCount");

  const dateRange = {
    firstDate: toLocalDate(Math.min(...starts), timeZone),
    lastDate: toLocalDate(lastStartMs, timeZone),
  };
  const schedule = getFirstRow(await loadStaffSchedules(db, { staffIds, timeZone, dateRange }));
  const length = { durationMin: input.durationMin ?? service.durationMin, bufferMin: service.bufferMin };
  return starts.map((startMs) => {
    const times = buildBookingTimes(new Date(startMs), length);
    return { times, conflict: findBookingConflict(schedule, toOccupiedInterval(times)) };
  });
}
