import { and, eq, gt, isNotNull, lte, sql } from "drizzle-orm";
import { bookings, clients, reminders, staffMembers, type UserRow } from "@/drizzle/schema";
import { requireMember } from "@/server/access/membership";
import { isVisibleBooking } from "@/server/bookings/booking-access";
import type { ServerContext } from "@/server/context";
import { MAX_DUE_TEXT_COUNT, type DueText } from "@/shared/schemas/due-text";

/** Lists the due `sms` reminders, earliest booking first. A staff member gets only those of their own bookings. */
export async function listDueTexts(
  { db, clock }: ServerContext,
  user: UserRow,
  businessId: string,
): Promise<DueText[]> {
  const member = await requireMember(db, user, businessId);
  const now = clock.getNow();
  const rows = await db
    .select({
      id: reminders.id,
      bookingId: bookings.id,
      clientName: clients.name,
      clientPhone: sql<string>`${clients.phone}`,
      serviceName: bookings.serviceName,
      staffName: staffMembers.name,
      startAt: bookings.startAt,
    })
    .from(reminders)
    .innerJoin(bookings, eq(bookings.id, reminders.bookingId))
    .innerJoin(clients, eq(clients.id, bookings.clientId))
    .innerJoin(staffMembers, eq(staffMembers.id, bookings.staffId))
    .where(
      and(
        eq(reminders.channel, "sms"),
        eq(reminders.status, "pending"),
        lte(reminders.sendAt, now),
        eq(bookings.businessId, businessId),
        eq(bookings.status, "confirmed"),
        gt(bookings.startAt, now),
        isNotNull(clients.phone),
        isVisibleBooking(member),
      ),
    )
    .orderBy(bookings.startAt, bookings.id)
    .limit(MAX_DUE_TEXT_COUNT);
  return rows.map((row) => ({ ...row, startAt: row.startAt.toISOString() }));
}
