import { useListSeriesBookingsQuery } from "@/lib/api/series";
import type { Booking } from "@/shared/schemas/booking";

/** Returns the bookings in the series of `booking` that are not cancelled. Empty without a series, and while loading. */
export function useSeriesVisits(booking: Booking): Booking[] {
  const { currentData } = useListSeriesBookingsQuery(booking.id, { skip: booking.seriesId === null });
  return currentData?.items.filter(({ status }) => status !== "cancelled") ?? [];
}

/** Returns the confirmed visits after `booking` in its series, earliest first. */
export function useFollowingVisits(booking: Booking): Booking[] {
  return useSeriesVisits(booking).filter(({ status, startAt }) => status === "confirmed" && startAt > booking.startAt);
}
