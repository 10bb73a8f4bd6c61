import { and, eq } from "drizzle-orm";
import { bookings, type UserRow } from "@/drizzle/schema";
import { isVisibleBooking } from "@/server/bookings/booking-access";
import { buildPeriodPage } from "@/server/bookings/build-period-page";
import { namedBookingColumns } from "@/server/bookings/queries";
import { loadBookingSchedules, serializeBooking } from "@/server/bookings/serialize-booking";
import type { ServerContext } from "@/server/context";
import { PAGE_SIZE, toPage } from "@/server/http/lists";
import type { Booking } from "@/shared/schemas/booking";
import type { ClientBookingQuery } from "@/shared/schemas/client";
import type { List } from "@/shared/schemas/common";
import { requireClientAccess } from "./client-access";

export async function listClientBookings(
  { db, clock }: ServerContext,
  user: UserRow,
  clientId: string,
  query: ClientBookingQuery,
): Promise<List<Booking>> {
  const { member } = await requireClientAccess(db, user, clientId);
  const { condition, orderBy } = buildPeriodPage(query, clock.getNow());
  const rows = await db
    .select(namedBookingColumns)
    .from(bookings)
    .where(and(eq(bookings.clientId, clientId), isVisibleBooking(member), condition))
    .orderBy(...orderBy)
    .limit(PAGE_SIZE + 1);
  const schedules = await loadBookingSchedules(db, rows, member.business.timeZone);
  return toPage(rows.map((row) => serializeBooking(row, schedules)));
}
