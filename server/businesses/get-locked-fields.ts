import { and, eq, isNull, type SQL } from "drizzle-orm";
import { bookings, services } from "@/drizzle/schema";
import { isUpcomingBooking } from "@/server/bookings/queries";
import type { Database } from "@/server/db/database";
import type { BusinessDetail } from "@/shared/schemas/business";

type LockedFields = Pick<BusinessDetail, "isCurrencyLocked" | "isTimeZoneLocked">;

/** Another currency would change the value of prices and revenue, and another zone the local time of bookings. */
export async function getLockedFields(db: Database, businessId: string, now: Date): Promise<LockedFields> {
  async function hasRow(table: typeof services | typeof bookings, condition?: SQL): Promise<boolean> {
    const rows = await db
      .select({ id: table.id })
      .from(table)
      .where(and(eq(table.businessId, businessId), condition))
      .limit(1);
    return rows.length > 0;
  }

  return {
    isCurrencyLocked: (await hasRow(services, isNull(services.deletedAt))) || (await hasRow(bookings)),
    isTimeZoneLocked: await hasRow(bookings, isUpcomingBooking(now)),
  };
}
