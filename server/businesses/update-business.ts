import { eq } from "drizzle-orm";
import { businesses, type UserRow } from "@/drizzle/schema";
import { requireOwner } from "@/server/access/membership";
import type { ServerContext } from "@/server/context";
import { getFirstRow } from "@/server/db/get-first-row";
import { ValidationError } from "@/server/http/errors";
import { parsePhoneField } from "@/server/http/parse-phone-field";
import { replacePendingReminders } from "@/server/reminders/replace-reminders";
import { runScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import type { BusinessDetail, UpdateBusinessInput } from "@/shared/schemas/business";
import { getLockedFields } from "./get-locked-fields";
import { parseRegionFields } from "./region-options";
import { serializeBusiness } from "./serialize-business";

export function updateBusiness(
  context: ServerContext,
  user: UserRow,
  businessId: string,
  input: UpdateBusinessInput,
): Promise<BusinessDetail> {
  return runScheduleTransaction(context, businessId, async ({ db, business, now }) => {
    await requireOwner(db, user, businessId);

    const { country, phone, ...otherFields } = { ...business, ...input };
    const { currency, timeZone } = parseRegionFields(otherFields);
    const lockedFields = await getLockedFields(db, businessId, now);
    if (lockedFields.isCurrencyLocked && currency !== business.currency) {
      throw new ValidationError({ currency: "The currency can’t change once you have a service" });
    }
    if (lockedFields.isTimeZoneLocked && timeZone !== business.timeZone) {
      throw new ValidationError({ timeZone: "The time zone can’t change while you have upcoming bookings" });
    }

    const changes = { ...input, timeZone, phone: parsePhoneField("phone", phone, country) };
    const updated = getFirstRow(
      await db.update(businesses).set(changes).where(eq(businesses.id, businessId)).returning(),
    );
    if (input.reminderOffsetsMin) await replacePendingReminders({ db, business: updated, now });
    return { ...serializeBusiness(updated, context.config.publicUrl), ...lockedFields };
  });
}
