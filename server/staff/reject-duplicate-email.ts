import { and, eq, isNull, or } from "drizzle-orm";
import { staffMembers, users } from "@/drizzle/schema";
import { ValidationError } from "@/server/http/errors";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";

/** Throws if `email` is the contact or sign-in address of a team member other than `excludeStaffId`. */
export async function rejectDuplicateEmail(
  { db, business }: ScheduleTransaction,
  email: string,
  excludeStaffId?: string,
): Promise<void> {
  const matches = await db
    .select({ id: staffMembers.id })
    .from(staffMembers)
    .leftJoin(users, eq(users.id, staffMembers.userId))
    .where(
      and(
        eq(staffMembers.businessId, business.id),
        isNull(staffMembers.removedAt),
        or(eq(staffMembers.email, email), eq(users.email, email)),
      ),
    );
  if (matches.some(({ id }) => id !== excludeStaffId)) {
    throw new ValidationError({ email: "Someone on your team already has this email address" });
  }
}
