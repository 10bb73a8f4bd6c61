import { useGetBookingQuery } from "@/lib/api/bookings";

/** Returns false only if the booking's client is known to have no email address. */
export function useClientHasEmail(bookingId: string): boolean {
  return useGetBookingQuery(bookingId).currentData?.client?.email !== null;
}
