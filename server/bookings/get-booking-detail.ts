import { and, count, eq, getTableColumns, max } from "drizzle-orm";
import { bookingEvents, bookings, reminders, users, type ClientRow, type UserRow } from "@/drizzle/schema";
import type { Member } from "@/server/access/membership";
import { serializeBusiness } from "@/server/businesses/serialize-business";
import { isVisibleBooking } from "@/server/clients/client-figures";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import { getFirstRow } from "@/server/db/get-first-row";
import type { BookingClient, BookingDetail, BookingEvent } from "@/shared/schemas/booking";
import type { Reminder } from "@/shared/schemas/reminder";
import { loadVisibleBooking, requireBookingAccess } from "./booking-access";

async function listEvents(db: Database, bookingId: string): Promise<BookingEvent[]> {
  const { bookingVersion, ...eventColumns } = getTableColumns(bookingEvents);
  const rows = await db
    .select({ ...eventColumns, actorName: users.name })
    .from(bookingEvents)
    .leftJoin(users, eq(users.id, bookingEvents.actorId))
    .where(eq(bookingEvents.bookingId, bookingId))
    .orderBy(bookingVersion);
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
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
    listEvents(db, bookingId),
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
