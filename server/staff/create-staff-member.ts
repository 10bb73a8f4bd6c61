import type { UserRow } from "@/drizzle/schema";
import { requireOwner } from "@/server/access/membership";
import type { ServerContext } from "@/server/context";
import { ValidationError } from "@/server/http/errors";
import { parseOptionalPhoneField } from "@/server/http/parse-phone-field";
import { consumeHourlyLimit } from "@/server/http/rate-limits";
import { enqueueInviteEmail } from "@/server/notifications/invite-email";
import { runScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { MAX_STAFF_COUNT, type CreateStaffMemberInput, type StaffMember } from "@/shared/schemas/staff";
import { insertStaffMember } from "./insert-staff-member";
import { listStaffMemberRows } from "./queries";
import { rejectDuplicateEmail } from "./reject-duplicate-email";
import { replaceStaffServices } from "./replace-staff-services";
import { serializeStaffMember } from "./serialize-staff-member";

/** Adds a person to the team, and invites them if they have an email. They can be scheduled either way. */
export async function createStaffMember(
  context: ServerContext,
  user: UserRow,
  businessId: string,
  { serviceIds, ...fields }: CreateStaffMemberInput,
): Promise<StaffMember> {
  if (fields.email) await consumeHourlyLimit(context, "invitesPerUser", user.id);

  return runScheduleTransaction(context, businessId, async (transaction) => {
    const { db, business } = transaction;
    await requireOwner(db, user, businessId);
    if ((await listStaffMemberRows(db, businessId)).length >= MAX_STAFF_COUNT) {
      throw new ValidationError({ name: `A team can have at most ${MAX_STAFF_COUNT} people` });
    }
    if (fields.email) await rejectDuplicateEmail(transaction, fields.email);

    const staffMember = await insertStaffMember(db, {
      ...fields,
      phone: parseOptionalPhoneField("phone", fields.phone, business.country),
      businessId,
      role: "staff",
      inviteStatus: "pending",
    });
    if (serviceIds) await replaceStaffServices(transaction, staffMember.id, serviceIds);
    if (fields.email) await enqueueInviteEmail(db, staffMember.id);
    return serializeStaffMember(staffMember);
  });
}
