import { inArray, sql } from "drizzle-orm";
import { bookings, type UserRow } from "@/drizzle/schema";
import { requireMember, type Member } from "@/server/access/membership";
import { listBookings } from "@/server/bookings/queries";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import type { Booking } from "@/shared/schemas/booking";
import type { AttentionList, AttentionReason } from "@/shared/schemas/home";
import { MAX_BOOKING_BATCH_SIZE } from "@/shared/schemas/reassignment";
import { listOutsideHoursBookings } from "./outside-hours";

/** Returns the latest unmarked bookings, latest first. The limit per staff member keeps the index scans short. */
async function listUnmarkedBookings(db: Database, { business, role, staffId }: Member, now: Date): Promise<Booking[]> {
  const rowLimit = MAX_BOOKING_BATCH_SIZE + 1;
  const latestIds = sql`(
    select unmarked.id from staff_members, lateral (
      select id, end_at from bookings
      where staff_id = staff_members.id and status = 'confirmed' and end_at <= ${now}
      order by end_at desc limit ${rowLimit}
    ) unmarked
    where staff_members.business_id = ${business.id} and (${role === "owner"} or staff_members.id = ${staffId})
    order by unmarked.end_at desc limit ${rowLimit}
  )`;
  return (await listBookings(db, business, inArray(bookings.id, latestIds))).reverse();
}

const BOOKING_LOADERS = { outside_hours: listOutsideHoursBookings, unmarked: listUnmarkedBookings };

export async function listAttentionBookings(
  { db, clock }: ServerContext,
  user: UserRow,
  businessId: string,
  reason: AttentionReason,
): Promise<AttentionList> {
  const member = await requireMember(db, user, businessId);
  const items = await BOOKING_LOADERS[reason](db, member, clock.getNow());
  return { items: items.slice(0, MAX_BOOKING_BATCH_SIZE), hasMore: items.length > MAX_BOOKING_BATCH_SIZE };
}
