import { and, eq, isNull } from "drizzle-orm";
import { staffMembers, type UserRow } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import { NotFoundError } from "@/server/http/errors";
import { runScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import type { StaffMember } from "@/shared/schemas/staff";
import { getStaffMemberRow } from "./queries";
import { serializeStaffMember } from "./serialize-staff-member";

/** Only the user whose verified email the invite names can accept it. */
export async function acceptInvite(context: ServerContext, user: UserRow, staffId: string): Promise<StaffMember> {
  const { businessId } = await getStaffMemberRow(context.db, staffId);
  return runScheduleTransaction(context, businessId, async ({ db }) => {
    const [staffMember] = await db
      .update(staffMembers)
      .set({ userId: user.id, inviteStatus: "accepted" })
      .where(
        and(
          eq(staffMembers.id, staffId),
          eq(staffMembers.email, user.email),
          eq(staffMembers.inviteStatus, "pending"),
          isNull(staffMembers.removedAt),
        ),
      )
      .returning();
    if (!staffMember) throw new NotFoundError("invite", staffId);
    return serializeStaffMember(staffMember);
  });
}
