import { violatesAutoBreakRule } from "./auto-break";
import { hasOverlap, type Interval } from "./interval";
import type { StaffSchedule } from "./schedule";
import { isOutsideHours } from "./working-time";

export type BookingConflict = "slot_taken" | "outside_hours";

/** Returns why staff cannot book `occupied` without confirmation, or null. The slot grid does not apply to staff. */
export function findBookingConflict(schedule: StaffSchedule, occupied: Interval): BookingConflict | null {
  if (schedule.bookings.some((booking) => booking.status === "confirmed" && hasOverlap(booking, occupied))) {
    return "slot_taken";
  }
  if (
    isOutsideHours(schedule, occupied) ||
    violatesAutoBreakRule(schedule.bookings, schedule.autoBreakRule, occupied)
  ) {
    return "outside_hours";
  }
  return null;
}
