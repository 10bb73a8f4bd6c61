import type { LocalDate } from "./local-date";
import type { StaffSchedule } from "./schedule";
import { getDayInterval } from "./time-zone";

function countBookingsOnDate(schedule: StaffSchedule, date: LocalDate): number {
  const day = getDayInterval(date, schedule.timeZone);
  return schedule.bookings.filter(({ startMs }) => day.startMs <= startMs && startMs < day.endMs).length;
}

/** Returns the schedule with the fewest bookings on `date`; on a tie, the first in `schedules`. */
export function selectLeastBooked(schedules: StaffSchedule[], date: LocalDate): StaffSchedule | undefined {
  const bookingCounts = schedules.map((schedule) => countBookingsOnDate(schedule, date));
  return schedules[bookingCounts.indexOf(Math.min(...bookingCounts))];
}
