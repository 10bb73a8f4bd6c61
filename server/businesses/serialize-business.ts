import type { BusinessRow } from "@/drizzle/schema";
import type { Business } from "@/shared/schemas/business";

export function serializeBusiness(business: BusinessRow, publicUrl: string): Business {
  return { ...business, bookingUrl: `${publicUrl}/b/${business.bookingCode}` };
}
