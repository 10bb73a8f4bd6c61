import { formatLocalTime, omitDayPeriod } from "@/lib/format/time";
import { formatDuration, formatLongDuration } from "@/shared/format/duration";
import { fromMinuteOfDay, toMinuteOfDay } from "@/shared/scheduling/local-time";
import type { Business } from "@/shared/schemas/business";

export function summarizeBookingRules({ slotStepMin, cancelCutoffMin }: Business): string {
  const cancellation =
    cancelCutoffMin === 0 ? "cancel any time" : `cancel up to ${formatDuration(cancelCutoffMin)} before`;
  return `Every ${slotStepMin} min · ${cancellation}`;
}

export function describeSlotStep(slotStepMin: number): string {
  const times = [0, 1, 2].map((index) => fromMinuteOfDay(toMinuteOfDay("09:00") + index * slotStepMin));
  return `Clients see ${times.map((time) => omitDayPeriod(formatLocalTime(time))).join(", ")} and so on.`;
}

/** `noticeMin` is NaN while its input is empty. */
export function describeNotice(action: "book" | "cancel", noticeMin: number): string {
  const deadline = noticeMin > 0 ? `${formatLongDuration(noticeMin)} before` : "the last minute";
  return `Clients can ${action} until ${deadline}.`;
}
