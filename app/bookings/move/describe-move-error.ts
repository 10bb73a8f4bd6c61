import { getErrorMessage, isApiError } from "@/lib/api/api-error";
import { formatDateTime } from "@/lib/format/time";
import { getMovedStartMs, type SeriesMove } from "@/shared/scheduling/following-visits";

/** Returns the text that tells the user why `move` failed. For a series, it names the new time that is taken. */
export function describeMoveError(error: unknown, move: SeriesMove, timeZone: string): string {
  if (!isApiError(error, "slot_taken")) return getErrorMessage(error);
  const visit = error.details.bookings?.[0];
  if (!visit) return "That overlaps another booking. Choose another time.";
  const takenStartAt = new Date(getMovedStartMs(Date.parse(visit.startAt), move, timeZone)).toISOString();
  return `${formatDateTime(takenStartAt, timeZone)} overlaps another booking, so no visit was moved. Choose another time.`;
}
