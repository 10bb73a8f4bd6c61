import { and, eq, isNull, sql } from "drizzle-orm";
import { staffMembers, type StaffMemberRow } from "@/drizzle/schema";
import type { Database } from "@/server/db/database";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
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
