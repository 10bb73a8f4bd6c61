import { and, eq } from "drizzle-orm";
import { businesses, type BusinessRow } from "@/drizzle/schema";
import type { Database } from "@/server/db/database";
import { parseBookingCode } from "@/shared/input/booking-code";

/** `codeText` is the code as typed: letter case, spaces and hyphens are ignored. */
export async function findBusinessByCode(db: Database, codeText: string): Promise<BusinessRow | undefined> {
  const bookingCode = parseBookingCode(codeText);
  if (!bookingCode) return undefined;
  const [business] = await db
    .select()
    .from(businesses)
    .where(and(eq(businesses.bookingCode, bookingCode), eq(businesses.active, true)));
  return business;
}
