import { randomInt } from "node:crypto";
import { businesses, type BusinessRow, type UserRow } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import { runTransaction } from "@/server/db/run-transaction";
import { parsePhoneField } from "@/server/http/parse-phone-field";
import { consumeHourlyLimit } from "@/server/http/rate-limits";
import { publishChange } from "@/server/live/changes";
import { insertStaffMember } from "@/server/staff/insert-staff-member";
import { BOOKING_CODE_ALPHABET, BOOKING_CODE_LENGTH } from "@/shared/input/booking-code";
import { DEFAULT_MAX_ADVANCE_DAYS, type Business, type CreateBusinessInput } from "@/shared/schemas/business";
import { DEFAULT_REMINDER_OFFSETS_MIN } from "@/shared/schemas/reminder";
import { STAFF_COLOURS } from "@/shared/schemas/staff";
import { parseRegionFields } from "./region-options";
import { serializeBusiness } from "./serialize-business";

function generateBookingCode(): string {
  const pickCharacter = (): string => BOOKING_CODE_ALPHABET.charAt(randomInt(BOOKING_CODE_ALPHABET.length));
  return Array.from({ length: BOOKING_CODE_LENGTH }, pickCharacter).join("");
}

async function insertWithUniqueCode(
  db: Database,
  values: Omit<typeof businesses.$inferInsert, "bookingCode">,
): Promise<BusinessRow> {
  const [business] = await db
    .insert(businesses)
    .values({ ...values, bookingCode: generateBookingCode() })
    .onConflictDoNothing({ target: businesses.bookingCode })
    .returning();
  return business ?? insertWithUniqueCode(db, values);
}

/** Creates a business whose only staff member is `user`, its bookable owner. */
export async function createBusiness(
  context: ServerContext,
  user: UserRow,
  input: CreateBusinessInput,
): Promise<Business> {
  const regionFields = parseRegionFields(input);
  const phone = parsePhoneField("phone", input.phone, input.country);
  await consumeHourlyLimit(context, "businessesPerUser", user.id);

  return runTransaction(context.pools.general, async (transaction) => {
    const business = await insertWithUniqueCode(transaction, {
      ...input,
      ...regionFields,
      phone,
      ownerId: user.id,
      maxAdvanceDays: input.maxAdvanceDays ?? DEFAULT_MAX_ADVANCE_DAYS,
      reminderOffsetsMin: input.reminderOffsetsMin ?? DEFAULT_REMINDER_OFFSETS_MIN,
    });
    await insertStaffMember(transaction, {
      businessId: business.id,
      userId: user.id,
      name: user.name || business.name,
      email: user.email,
      title: "",
      colour: STAFF_COLOURS[0],
      role: "owner",
      inviteStatus: "accepted",
    });
    await publishChange(transaction, { scope: "subscription", userId: user.id });
    return serializeBusiness(business, context.config.publicUrl);
  });
}
