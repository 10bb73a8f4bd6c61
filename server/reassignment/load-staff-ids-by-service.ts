import type { BookingRow } from "@/drizzle/schema";
import type { Database } from "@/server/db/database";
import { getServiceOffer } from "@/server/services/queries";

/** Maps the service id of each of `rows` to the bookable staff members who offer that service. */
export async function loadStaffIdsByService(db: Database, rows: BookingRow[]): Promise<Map<string, string[]>> {
  const staffIdsByService = new Map<string, string[]>();
  for (const serviceId of new Set(rows.map((row) => row.serviceId))) {
    const { service } = await getServiceOffer(db, serviceId);
    staffIdsByService.set(serviceId, service.staffIds);
  }
  return staffIdsByService;
}
