import { and, eq, isNull, sql } from "drizzle-orm";
import { businesses, services, type BusinessRow } from "@/drizzle/schema";
import type { Database } from "@/server/db/database";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import { NotFoundError } from "@/server/http/errors";
import type { Service } from "@/shared/schemas/service";

const isNotDeleted = isNull(services.deletedAt);

const assignedStaffIdsQuery = sql`
  select staff_id from service_assignments join staff_members on staff_members.id = staff_id
  where service_id = services.id and removed_at is null`;

const serviceColumns = {
  id: services.id,
  businessId: services.businessId,
  name: services.name,
  description: services.description,
  durationMin: services.durationMin,
  bufferMin: services.bufferMin,
  priceMinor: services.priceMinor,
  currency: services.currency,
  archived: services.archived,
  staffIds: sql<string[]>`array(${assignedStaffIdsQuery} order by staff_members.sequence_number)`,
};

/** A service whose `staffIds` lists only bookable staff, with the rules of its business. */
export interface ServiceOffer {
  service: Service;
  business: Pick<BusinessRow, "timeZone" | "slotStepMin" | "leadTimeMin" | "maxAdvanceDays">;
}

const getServiceOfferQuery = definePreparedQuery((db) => {
  const { timeZone, slotStepMin, leadTimeMin, maxAdvanceDays } = businesses;
  return db
    .select({
      service: { ...serviceColumns, staffIds: sql<string[]>`array(${assignedStaffIdsQuery} and bookable)` },
      business: { timeZone, slotStepMin, leadTimeMin, maxAdvanceDays },
    })
    .from(services)
    .innerJoin(businesses, eq(businesses.id, services.businessId))
    .where(and(eq(services.id, sql.placeholder("serviceId")), eq(businesses.active, true)))
    .prepare("service_offer");
});

/** Also returns a deleted service, which is always archived, because its bookings can still be edited. */
export async function getServiceOffer(db: Database, serviceId: string): Promise<ServiceOffer> {
  const [offer] = await getServiceOfferQuery(db).execute({ serviceId });
  if (!offer) throw new NotFoundError("service", serviceId);
  return offer;
}

export async function getService(db: Database, serviceId: string): Promise<Service> {
  const [service] = await db
    .select(serviceColumns)
    .from(services)
    .where(and(eq(services.id, serviceId), isNotDeleted));
  if (!service) throw new NotFoundError("service", serviceId);
  return service;
}

export function listBusinessServices(db: Database, businessId: string): Promise<Service[]> {
  return db
    .select(serviceColumns)
    .from(services)
    .where(and(eq(services.businessId, businessId), isNotDeleted))
    .orderBy(services.sequenceNumber);
}
