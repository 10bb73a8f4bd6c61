import { isWithinAny, parseInterval } from "@/shared/scheduling/interval";
import type { Appointment } from "@/shared/schemas/booking";
import type { InstantRange } from "@/shared/schemas/common";

/** Returns true if `appointment`, for which `timeOff` was added, is cancelled or no longer lies within it. */
export function isTimeOffOutdated(
  timeOff: InstantRange,
  appointment: Pick<Appointment, "status" | "startAt" | "endAt">,
): boolean {
  return appointment.status === "cancelled" || !isWithinAny(parseInterval(appointment), [parseInterval(timeOff)]);
}
