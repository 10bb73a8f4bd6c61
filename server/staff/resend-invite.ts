import type { UserRow } from "@/drizzle/schema";
import { requireOwner } from "@/server/access/membership";
import type { ServerContext } from "@/server/context";
import { ValidationError } from "@/server/http/errors";
import { consumeHourlyLimit } from "@/server/http/rate-limits";
import { enqueueInviteEmail } from "@/server/notifications/invite-email";
import { runScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import type { StaffMember } from "@/shared/schemas/staff";
import { getStaffMemberRow, updateStaffMemberRow } from "./queries";
import { serializeStaffMember } from "./serialize-staff-member";

/** Sends the invite again. A declined invite becomes pending. */
export async function resendInvite(context: ServerContext, user: UserRow, staffId: string): Promise<StaffMember> {
  const { businessId } = await getStaffMemberRow(context.db, staffId);
  await requireOwner(context.db, user, businessId);
  await consumeHourlyLimit(context, "inviteResendsPerStaffMember", staffId);
  await consumeHourlyLimit(context, "invitesPerUser", user.id);

  return runScheduleTransaction(context, businessId, async ({ db }) => {
    const { userId, email } = await getStaffMemberRow(db, staffId);
    if (userId) throw new ValidationError({ email: "They have already joined your team" });
    if (!email) throw new ValidationError({ email: "Add an email address to send an invite" });

    const staffMember = await updateStaffMemberRow(db, staffId, { inviteStatus: "pending" });
    await enqueueInviteEmail(db, staffId);
    return serializeStaffMember(staffMember);
  });
}
