import { minutesInHour } from "date-fns/constants";
import { formatPercentage } from "@/lib/format/percentage";
import { formatDuration } from "@/shared/format/duration";
import type { ReportStaffMember } from "@/shared/schemas/report";

const MAX_EXACT_DURATION_MIN = 10 * minutesInHour;

/** Rounds a long total to whole hours: `113 h` for 112 h 35 min. */
function formatRoundedDuration(durationMin: number): string {
  if (durationMin <= MAX_EXACT_DURATION_MIN) return formatDuration(durationMin);
  return formatDuration(Math.round(durationMin / minutesInHour) * minutesInHour);
}

export function describeBookedTime({
  bookedMin,
  workingMin,
  isRemoved,
}: Pick<ReportStaffMember, "bookedMin" | "workingMin" | "isRemoved">): string {
  const duration = formatRoundedDuration(bookedMin);
  if (isRemoved) return `${duration} · no longer on the team`;
  if (workingMin === 0) return `${duration} · no working hours`;
  return `${formatPercentage(bookedMin, workingMin)} booked · ${duration} of ${formatRoundedDuration(workingMin)}`;
}
