import { and, eq, isNull } from "drizzle-orm";
import { staffMembers, type StaffMemberRow, type UserRow } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import { NotFoundError } from "@/server/http/errors";
import { publishChange } from "@/server/live/changes";
import { runScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import type { StaffMember } from "@/shared/schemas/staff";
import { getStaffMemberRow } from "./queries";
import { serializeStaffMember } from "./serialize-staff-member";

/** Only the user whose verified email a pending invite names can answer it. */
async function answerInvite(
  context: ServerContext,
  user: UserRow,
  staffId: string,
  answer: Pick<StaffMemberRow, "inviteStatus" | "userId">,
): Promise<StaffMemberRow> {
  const { businessId } = await getStaffMemberRow(context.db, staffId);
  return runScheduleTransaction(context, businessId, async ({ db }) => {
    const [staffMember] = await db
      .update(staffMembers)
      .set(answer)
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
    await publishChange(db, { scope: "subscription", userId: user.id });
    return staffMember;
  });
}

/** A repeated request succeeds, so that the app can retry after a lost response. */
export async function acceptInvite(context: ServerContext, user: UserRow, staffId: string): Promise<StaffMember> {
  const current = await getStaffMemberRow(context.db, staffId);
  if (current.userId === user.id && current.role === "staff") return serializeStaffMember(current);

  const staffMember = await answerInvite(context, user, staffId, { inviteStatus: "accepted", userId: user.id });
  return serializeStaffMember(staffMember);
}

/** The staff member stays on the team and can still be scheduled. */
export async function declineInvite(context: ServerContext, user: UserRow, staffId: string): Promise<void> {
  await answerInvite(context, user, staffId, { inviteStatus: "declined", userId: null });
}
