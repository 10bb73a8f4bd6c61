import { eq, getTableColumns } from "drizzle-orm";
import { bookingEvents, bookings, clients, reminders, type ClientRow, type UserRow } from "@/drizzle/schema";
import { serializeBusiness } from "@/server/businesses/serialize-business";
import {
  selectLastVisitAt,
  selectNoShowCount,
  selectVisitCount,
  type ClientScope,
} from "@/server/clients/client-figures";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import { getFirstRow } from "@/server/db/get-first-row";
import type { BookingClient, BookingDetail, BookingEvent } from "@/shared/schemas/booking";
import type { Reminder } from "@/shared/schemas/reminder";
import { actorName, actorStaffName } from "./actor-name";
import { loadVisibleBooking, requireBookingAccess, type BookingAccess } from "./booking-access";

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
async function getClientSummary(db: Database, client: ClientRow, scope: ClientScope): Promise<BookingClient> {
  const { lastVisitAt, ...counts } = getFirstRow(
    await db
      .select({
        visitCount: selectVisitCount(scope),
        noShowCount: selectNoShowCount(scope),
        lastVisitAt: selectLastVisitAt(scope),
      })
      .from(clients)
      .where(eq(clients.id, client.id)),
  );
  const { phone, email, note } = client;
  return { phone, email, note, ...counts, lastVisitAt: lastVisitAt?.toISOString() ?? null };
}

export async function getBookingDetail(
  { db, config, clock }: ServerContext,
  user: UserRow,
  bookingId: string,
): Promise<BookingDetail> {
  const access = await requireBookingAccess(db, user, bookingId);
  const [booking, events, bookingReminders, client] = await Promise.all([
    loadVisibleBooking(db, access),
    listEvents(db, user, access),
    listReminders(db, bookingId),
    access.member && access.client
      ? getClientSummary(db, access.client, { member: access.member, now: clock.getNow() })
      : null,
  ]);
  return {
    ...booking,
    business: serializeBusiness(access.business, config.publicUrl),
    client,
    events,
    reminders: bookingReminders,
  };
}
