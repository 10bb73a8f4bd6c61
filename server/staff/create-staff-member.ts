import type { UserRow } from "@/drizzle/schema";
import { requireOwner } from "@/server/access/membership";
import type { ServerContext } from "@/server/context";
import { ValidationError } from "@/server/http/errors";
import { parseOptionalPhoneField } from "@/server/http/parse-phone-field";
import { runScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { MAX_STAFF_COUNT, type CreateStaffMemberInput, type StaffMember } from "@/shared/schemas/staff";
import { insertStaffMember } from "./insert-staff-member";
import { listStaffMemberRows } from "./queries";
import { serializeStaffMember } from "./serialize-staff-member";

export function createStaffMember(
  context: ServerContext,
  user: UserRow,
  businessId: string,
  input: CreateStaffMemberInput,
): Promise<StaffMember> {
  return runScheduleTransaction(context, businessId, async ({ db, business }) => {
    await requireOwner(db, user, businessId);

    const colleagues = await listStaffMemberRows(db, businessId);
    if (colleagues.length >= MAX_STAFF_COUNT) {
      throw new ValidationError({ name: `A team can have at most ${MAX_STAFF_COUNT} people` });
    }
    if (input.email && colleagues.some(({ email }) => email === input.email)) {
      throw new ValidationError({ email: "Someone on your team already has this email address" });
    }

    const phone = parseOptionalPhoneField("phone", input.phone, business.country);
    const staffMember = await insertStaffMember(db, {
      ...input,
      phone,
      businessId,
      role: "staff",
      inviteStatus: "pending",
    });
    return serializeStaffMember(staffMember);
  });
}
