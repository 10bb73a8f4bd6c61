import type { UserRow } from "@/drizzle/schema";
import { requireBookingAccess } from "@/server/bookings/booking-access";
import { listBookings } from "@/server/bookings/queries";
import type { ServerContext } from "@/server/context";
import type { Booking } from "@/shared/schemas/booking";
import { isVisibleInSeries, requireTeamAccess } from "./series-access";

/** Returns the bookings in the series of `bookingId`, earliest first, with the cancelled ones. */
export async function listSeriesBookings({ db }: ServerContext, user: UserRow, bookingId: string): Promise<Booking[]> {
  const access = await requireBookingAccess(db, user, bookingId);
  return listBookings(db, access.business, isVisibleInSeries(access.booking, requireTeamAccess(access)));
}
