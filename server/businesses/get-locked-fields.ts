import { and, eq, isNull } from "drizzle-orm";
import { bookings, services } from "@/drizzle/schema";
import { isUpcomingBooking } from "@/server/bookings/queries";
import type { Database } from "@/server/db/database";
import type { BusinessDetail } from "@/shared/schemas/business";

type LockedFields = Pick<BusinessDetail, "isCurrencyLocked" | "isTimeZoneLocked">;

/** Changing the currency would change every price, and changing the zone the local time of every booking. */
export async function getLockedFields(db: Database, businessId: string, now: Date): Promise<LockedFields> {
  const serviceCount = await db.$count(services, and(eq(services.businessId, businessId), isNull(services.deletedAt)));
  const bookingCount = await db.$count(bookings, and(eq(bookings.businessId, businessId), isUpcomingBooking(now)));
  return { isCurrencyLocked: serviceCount > 0, isTimeZoneLocked: bookingCount > 0 };
}
