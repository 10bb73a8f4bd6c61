import type { SlotSelection } from "@/components/slot-picker/slot-picker";
import { useMembership } from "@/hooks/use-account";
import { useCalendarColumns } from "@/hooks/use-calendar-columns";
import { formatDuration } from "@/shared/format/duration";
import { getOccupiedInterval, type BookingLength } from "@/shared/scheduling/schedule";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import { CONFLICT_DAY_COUNT, describeSlotConflict, type SlotConflict } from "../describe-slot-conflict";

export type FindSlotConflict = (length: BookingLength) => SlotConflict | null;

/** Returns a function that tells why a booking does not fit into `slot`. It finds nothing while the calendar loads. */
export function useSlotConflicts({ startAt, staffId }: SlotSelection): FindSlotConflict {
  const { timeZone } = useMembership().business;
  const startMs = Date.parse(startAt);
  const { status, columns } = useCalendarColumns(toLocalDate(startMs, timeZone), CONFLICT_DAY_COUNT, staffId);

  return function findConflict({ durationMin, bufferMin }) {
    if (status !== "ready") return null;
    const conflict = describeSlotConflict(columns, getOccupiedInterval(startMs, { durationMin, bufferMin }), timeZone);
    if (!conflict) return null;
    const serviceInterval = getOccupiedInterval(startMs, { durationMin, bufferMin: 0 });
    const isBufferOnly = describeSlotConflict(columns, serviceInterval, timeZone) === null;
    return isBufferOnly ? { ...conflict, reason: `No room for its ${formatDuration(bufferMin)} buffer` } : conflict;
  };
}
