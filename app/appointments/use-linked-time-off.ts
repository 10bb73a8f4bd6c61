import { useNowMs } from "@/hooks/use-now";
import { useAppSelector } from "@/hooks/use-store";
import { useListTimeOffQuery } from "@/lib/api/time-off";
import { selectBookingIdsByTimeOffId } from "@/lib/store/appointment-time-off-slice";
import type { TimeOff } from "@/shared/schemas/time-off";

export type LinkedTimeOff = TimeOff & { bookingId: string };

/** Returns the time off of `staffId` that this phone added for an own appointment and that has not ended. */
export function useLinkedTimeOff(staffId: string): LinkedTimeOff[] {
  const nowMs = useNowMs();
  const bookingIds = useAppSelector(selectBookingIdsByTimeOffId);
  const { currentData } = useListTimeOffQuery(staffId, { skip: Object.keys(bookingIds).length === 0 });
  return (currentData?.items ?? []).flatMap((timeOff) => {
    const bookingId = bookingIds[timeOff.id];
    return bookingId && Date.parse(timeOff.endAt) > nowMs ? { ...timeOff, bookingId } : [];
  });
}
