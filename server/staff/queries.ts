import { and, eq, isNull, sql, type SQL } from "drizzle-orm";
import { bookings, staffMembers, type StaffMemberRow } from "@/drizzle/schema";
import { isUpcomingBooking } from "@/server/bookings/queries";
import type { Database } from "@/server/db/database";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import { getFirstRow } from "@/server/db/get-first-row";
import { NotFoundError } from "@/server/http/errors";

const isNotRemoved = isNull(staffMembers.removedAt);

const getBusinessStaffQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(staffMembers)
    .where(and(eq(staffMembers.businessId, sql.placeholder("businessId")), isNotRemoved))
    .orderBy(staffMembers.sequenceNumber)
    .prepare("business_staff"),
);

/** Returns the current staff in the order in which they were added. */
export function listStaffMemberRows(db: Database, businessId: string): Promise<StaffMemberRow[]> {
  return getBusinessStaffQuery(db).execute({ businessId });
}

export async function getStaffMemberRow(db: Database, staffId: string): Promise<StaffMemberRow> {
  const [staffMember] = await db
    .select()
    .from(staffMembers)
    .where(and(eq(staffMembers.id, staffId), isNotRemoved));
  if (!staffMember) throw new NotFoundError("staff member", staffId);
  return staffMember;
}

export async function updateStaffMemberRow(
  db: Database,
  staffId: string,
  changes: Partial<StaffMemberRow>,
): Promise<StaffMemberRow> {
  return getFirstRow(await db.update(staffMembers).set(changes).where(eq(staffMembers.id, staffId)).returning());
}

/** Matches the bookings that prevent the removal of `staffId`. */
export function isUpcomingBookingOf(staffId: string, now: Date): SQL | undefined {
  return and(eq(bookings.staffId, staffId), isUpcomingBooking(now));
}
