import type { UserRow } from "@/drizzle/schema";
import { requireMember } from "@/server/access/membership";
import type { ServerContext } from "@/server/context";
import { parseOptionalPhoneField } from "@/server/http/parse-phone-field";
import { runScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import type { ClientProfile, CreateClientInput } from "@/shared/schemas/client";
import { loadClientProfile } from "./get-client-profile";
import { insertClientRow } from "./queries";

/** Always adds a record, because two clients may share a name, a phone number or an email address. */
export function createClient(
  context: ServerContext,
  user: UserRow,
  businessId: string,
  input: CreateClientInput,
): Promise<ClientProfile> {
  return runScheduleTransaction(context, businessId, async ({ db, business, now }) => {
    const member = await requireMember(db, user, businessId);
    const phone = parseOptionalPhoneField("phone", input.phone, business.country);
    const client = await insertClientRow(db, { ...input, phone, businessId, createdAt: now });
    return loadClientProfile(db, { member, now }, client);
  });
}
