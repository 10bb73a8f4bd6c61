import { and, eq } from "drizzle-orm";
import { bookings, businesses, clients, type UserRow } from "@/drizzle/schema";
import { serializeBusiness } from "@/server/businesses/serialize-business";
import type { ServerContext } from "@/server/context";
import { PAGE_SIZE, toPage } from "@/server/http/lists";
import type { WorkSchedule } from "@/shared/scheduling/schedule";
import type { Appointment, AppointmentQuery } from "@/shared/schemas/booking";
import type { List } from "@/shared/schemas/common";
import { buildPeriodPage } from "./build-period-page";
import { namedBookingColumns } from "./queries";
import { loadBookingSchedules, omitStaffNote, serializeBooking } from "./serialize-booking";

/** Lists the bookings of `user` as a client: upcoming ones earliest first, or all others latest first. */
export async function listAppointments(
  { db, config, clock }: ServerContext,
  user: UserRow,
  { period, businessId, cursor }: AppointmentQuery,
): Promise<List<Appointment>> {
  const { condition, orderBy } = buildPeriodPage({ period, cursor }, clock.getNow());
  const rows = await db
    .select({ booking: namedBookingColumns, business: businesses })
    .from(bookings)
    .innerJoin(clients, eq(clients.id, bookings.clientId))
    .innerJoin(businesses, eq(businesses.id, bookings.businessId))
    .where(and(eq(clients.userId, user.id), businessId ? eq(clients.businessId, businessId) : undefined, condition))
    .orderBy(...orderBy)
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
