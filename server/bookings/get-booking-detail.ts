import { and, count, eq, getTableColumns, max } from "drizzle-orm";
import { bookingEvents, bookings, reminders, type ClientRow, type UserRow } from "@/drizzle/schema";
import type { Member } from "@/server/access/membership";
import { serializeBusiness } from "@/server/businesses/serialize-business";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import { getFirstRow } from "@/server/db/get-first-row";
import type { BookingClient, BookingDetail, BookingEvent } from "@/shared/schemas/booking";
import type { Reminder } from "@/shared/schemas/reminder";
import { actorName, actorStaffName } from "./actor-name";
import { isVisibleBooking, loadVisibleBooking, requireBookingAccess, type BookingAccess } from "./booking-access";

/** A client does not learn who had the booking before them. */
async function listEvents(db: Database, user: UserRow, { booking, member }: BookingAccess): Promise<BookingEvent[]> {
  const { bookingVersion, ...eventColumns } = getTableColumns(bookingEvents);
  const rows = await db
    .select({ ...eventColumns, actorName, actorStaffName })
    .from(bookingEvents)
    .innerJoin(bookings, eq(bookings.id, bookingEvents.bookingId))
    .where(eq(bookingEvents.bookingId, booking.id))
    .orderBy(bookingVersion);

  return rows.map(({ actorStaffName: staffName, ...row }) => {
    const event = { ...row, at: row.at.toISOString() };
    const isActorVisible = member !== undefined || staffName !== null || row.actorId === user.id;
    return isActorVisible ? event : { ...event, actorId: null, actorName: null };
  });
}

async function listReminders(db: Database, bookingId: string): Promise<Reminder[]> {
  const rows = await db
    .select()
    .from(reminders)
    .where(eq(reminders.bookingId, bookingId))
    .orderBy(reminders.sendAt, reminders.channel);
  return rows.map(({ id, sendAt, channel, status }) => ({
    id,
    bookingId,
    sendAt: sendAt.toISOString(),
    channel,
    status,
  }));
}

/** A staff member's figures count only their own bookings. */
async function getClientSummary(db: Database, client: ClientRow, member: Member): Promise<BookingClient> {
  const isCounted = and(eq(bookings.clientId, client.id), isVisibleBooking(member));
  const { visitCount, lastVisitAt } = getFirstRow(
    await db
      .select({ visitCount: count(), lastVisitAt: max(bookings.startAt) })
      .from(bookings)
      .where(and(isCounted, eq(bookings.status, "completed"))),
  );
  const noShowCount = await db.$count(bookings, and(isCounted, eq(bookings.status, "no_show")));
  const { phone, email, note } = client;
  return { phone, email, note, noShowCount, visitCount, lastVisitAt: lastVisitAt?.toISOString() ?? null };
}

export async function getBookingDetail(
  { db, config }: ServerContext,
  user: UserRow,
  bookingId: string,
): Promise<BookingDetail> {
  const access = await requireBookingAccess(db, user, bookingId);
  const [booking, events, bookingReminders, client] = await Promise.all([
    loadVisibleBooking(db, access),
    listEvents(db, user, access),
    listReminders(db, bookingId),
    access.member && access.client ? getClientSummary(db, access.client, access.member) : null,
  ]);
  return {
    ...booking,
    business: serializeBusiness(access.business, config.publicUrl),
    client,
    events,
    reminders: bookingReminders,
  };
}
