import { and, eq, not } from "drizzle-orm";
import { bookings, clients, type BookingRow, type BusinessRow, type UserRow } from "@/drizzle/schema";
import { getOccupiedDateRange, toOccupiedInterval } from "@/server/bookings/booking-times";
import { namedBookingColumns } from "@/server/bookings/queries";
import { serializeBooking } from "@/server/bookings/serialize-booking";
import { clientHasEmail } from "@/server/clients/queries";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import { loadStaffSchedules } from "@/server/schedule/load-schedules";
import { isUpcomingBookingOf, listStaffMemberRows } from "@/server/staff/queries";
import { findBookingConflict } from "@/shared/scheduling/booking-conflict";
import type { StaffSchedule } from "@/shared/scheduling/schedule";
import {
  MAX_BOOKING_BATCH_SIZE,
  type ReassignableBooking,
  type ReassignableBookingList,
} from "@/shared/schemas/reassignment";
import { loadStaffIdsByService } from "./load-staff-ids-by-service";
import { requireEmployer } from "./require-employer";

/** Loads the schedules of the whole team for the period that `rows`, which must not be empty, cover. */
async function loadTeamSchedules(db: Database, business: BusinessRow, rows: BookingRow[]): Promise<StaffSchedule[]> {
  const { timeZone } = business;
  const staffIds = (await listStaffMemberRows(db, business.id)).map(({ id }) => id);
  return loadStaffSchedules(db, { staffIds, timeZone, dateRange: getOccupiedDateRange(rows, timeZone) });
}

function listFreeColleagues(
  booking: BookingRow,
  schedules: StaffSchedule[],
  serviceStaffIds: string[],
): ReassignableBooking["freeColleagues"] {
  const occupied = toOccupiedInterval(booking);
  return schedules
    .filter((schedule) => schedule.staffId !== booking.staffId && findBookingConflict(schedule, occupied) === null)
    .map(({ staffId }) => ({ staffId, offersService: serviceStaffIds.includes(staffId) }))
    .sort((first, second) => Number(second.offersService) - Number(first.offersService));
}

export async function listReassignableBookings(
  { db, clock }: ServerContext,
  user: UserRow,
  staffId: string,
): Promise<ReassignableBookingList> {
  const { business } = await requireEmployer(db, user, staffId);
  const isUpcoming = isUpcomingBookingOf(staffId, clock.getNow());
  const rows = await db
    .select({ ...namedBookingColumns, phoneOnlyNumber: clients.phone })
    .from(bookings)
    .leftJoin(clients, and(eq(clients.id, bookings.clientId), not(clientHasEmail)))
    .where(isUpcoming)
    .orderBy(bookings.startAt)
    .limit(MAX_BOOKING_BATCH_SIZE);
  if (rows.length === 0) return { items: [], totalCount: 0 };

  const [totalCount, schedules, staffIdsByService] = await Promise.all([
    db.$count(bookings, isUpcoming),
    loadTeamSchedules(db, business, rows),
    loadStaffIdsByService(db, rows),
  ]);
  const items = rows.map((row) => ({
    ...serializeBooking(row, schedules),
    phoneOnlyNumber: row.phoneOnlyNumber,
    freeColleagues: listFreeColleagues(row, schedules, staffIdsByService.get(row.serviceId) ?? []),
  }));
  return { items, totalCount };
}
