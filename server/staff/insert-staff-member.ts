import { staffMembers, type StaffMemberRow } from "@/drizzle/schema";
import type { Database } from "@/server/db/database";
import { getFirstRow } from "@/server/db/get-first-row";
import { replaceHours } from "@/server/hours/queries";
import type { Hours } from "@/shared/schemas/hours";

const DEFAULT_HOURS: Hours = {
  shifts: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: "09:00", end: "17:00", breaks: [] })),
  autoBreakRule: null,
};

/** Stores a staff member who works Monday to Friday, 09:00–17:00. */
export async function insertStaffMember(
  db: Database,
  values: typeof staffMembers.$inferInsert,
): Promise<StaffMemberRow> {
  const staffMember = getFirstRow(await db.insert(staffMembers).values(values).returning());
  await replaceHours(db, staffMember.id, DEFAULT_HOURS);
  return staffMember;
}
