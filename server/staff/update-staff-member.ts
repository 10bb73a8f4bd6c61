import type { StaffMemberRow, UserRow } from "@/drizzle/schema";
import { requireStaffAccess } from "@/server/access/require-staff-access";
import type { ServerContext } from "@/server/context";
import { ForbiddenError } from "@/server/http/errors";
import { parseOptionalPhoneField } from "@/server/http/parse-phone-field";
import { consumeHourlyLimit } from "@/server/http/rate-limits";
import { enqueueInviteEmail } from "@/server/notifications/invite-email";
import { runScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { staffContactSchema, type StaffMember, type UpdateStaffMemberInput } from "@/shared/schemas/staff";
import { getStaffMemberRow, updateStaffMemberRow } from "./queries";
import { rejectDuplicateEmail } from "./reject-duplicate-email";
import { replaceStaffServices } from "./replace-staff-services";
import { serializeStaffMember } from "./serialize-staff-member";

function rejectOwnerOnlyFields(input: UpdateStaffMemberInput): void {
  const fieldNames = Object.keys(input).filter((fieldName) => !(fieldName in staffContactSchema.shape));
  if (fieldNames.length > 0) throw new ForbiddenError(`only the owner can set ${fieldNames.join(", ")}`);
}

/** Once a person has joined, `email` is only a contact address, and changing it does not affect their access. */
function requiresNewInvite(staffMember: StaffMemberRow, { email }: UpdateStaffMemberInput): boolean {
  return staffMember.userId === null && Boolean(email) && email !== staffMember.email;
}

export async function updateStaffMember(
  context: ServerContext,
  user: UserRow,
  staffId: string,
  input: UpdateStaffMemberInput,
): Promise<StaffMember> {
  const { serviceIds, ...fields } = input;
  const staffMember = await getStaffMemberRow(context.db, staffId);
  if (requiresNewInvite(staffMember, input)) await consumeHourlyLimit(context, "invitesPerUser", user.id);

  return runScheduleTransaction(context, staffMember.businessId, async (transaction) => {
    const { db, business } = transaction;
    const member = await requireStaffAccess(db, user, staffId);
    if (member.role !== "owner") rejectOwnerOnlyFields(input);
    if (fields.email) await rejectDuplicateEmail(transaction, fields.email, staffId);

    const before = await getStaffMemberRow(db, staffId);
    const shouldInvite = requiresNewInvite(before, input);
    const after = await updateStaffMemberRow(db, staffId, {
      ...fields,
      phone: parseOptionalPhoneField("phone", fields.phone, business.country),
      inviteStatus: shouldInvite ? "pending" : before.inviteStatus,
    });
    if (serviceIds) await replaceStaffServices(transaction, staffId, serviceIds);
    if (shouldInvite) await enqueueInviteEmail(db, staffId);
    return serializeStaffMember(after);
  });
}
