import { and, asc, desc, eq, not, sql } from "drizzle-orm";
import { bookings, businesses, clients, type UserRow } from "@/drizzle/schema";
import { serializeBusiness } from "@/server/businesses/serialize-business";
import type { ServerContext } from "@/server/context";
import { PAGE_SIZE, toPage } from "@/server/http/lists";
import type { WorkSchedule } from "@/shared/scheduling/schedule";
import type { Appointment, AppointmentQuery } from "@/shared/schemas/booking";
import type { List } from "@/shared/schemas/common";
import { isUpcomingBooking, namedBookingColumns } from "./queries";
import { loadBookingSchedules, omitStaffNote, serializeBooking } from "./serialize-booking";

/** Lists the bookings of `user` as a client: upcoming ones earliest first, or all others latest first. */
export async function listAppointments(
  { db, config, clock }: ServerContext,
  user: UserRow,
  { period, businessId, cursor }: AppointmentQuery,
): Promise<List<Appointment>> {
  const isUpcoming = isUpcomingBooking(clock.getNow());
  const { isInPeriod, sortColumn, cursorOperator } =
    period === "upcoming"
      ? { isInPeriod: isUpcoming, sortColumn: asc, cursorOperator: sql`>` }
      : { isInPeriod: not(isUpcoming), sortColumn: desc, cursorOperator: sql`<` };
  const isAfterCursor = sql`(${bookings.startAt}, ${bookings.id}) ${cursorOperator} (select start_at, id from bookings where id = ${cursor})`;

  const rows = await db
    .select({ booking: namedBookingColumns, business: businesses })
    .from(bookings)
    .innerJoin(clients, eq(clients.id, bookings.clientId))
    .innerJoin(businesses, eq(businesses.id, bookings.businessId))
    .where(
      and(
        eq(clients.userId, user.id),
        isInPeriod,
        businessId ? eq(clients.businessId, businessId) : undefined,
        cursor ? isAfterCursor : undefined,
      ),
    )
    .orderBy(sortColumn(bookings.startAt), sortColumn(bookings.id))
    .limit(PAGE_SIZE + 1);

  const schedules: WorkSchedule[] = [];
  for (const timeZone of new Set(rows.map(({ business }) => business.timeZone))) {
    const zoneBookings = rows.filter(({ business }) => business.timeZone === timeZone).map(({ booking }) => booking);
    schedules.push(...(await loadBookingSchedules(db, zoneBookings, timeZone)));
  }
  return toPage(
    rows.map(({ booking, business }) => ({
      ...omitStaffNote(serializeBooking(booking, schedules)),
      business: serializeBusiness(business, config.publicUrl),
    })),
  );
}
