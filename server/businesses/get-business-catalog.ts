import type { ServerContext } from "@/server/context";
import { NotFoundError } from "@/server/http/errors";
import { listBusinessServices } from "@/server/services/queries";
import { listStaffMemberRows } from "@/server/staff/queries";
import { serializePublicStaffMember } from "@/server/staff/serialize-staff-member";
import type { BusinessCatalog } from "@/shared/schemas/business";
import { findBusinessByCode } from "./queries";
import { serializeBusiness } from "./serialize-business";

/** Returns what a client can book: bookable staff, and the unarchived services that at least one of them offers. */
export async function getBusinessCatalog({ db, config }: ServerContext, codeText: string): Promise<BusinessCatalog> {
  const business = await findBusinessByCode(db, codeText);
  if (!business) throw new NotFoundError("booking code", codeText);

  const [services, staffMembers] = await Promise.all([
    listBusinessServices(db, business.id),
    listStaffMemberRows(db, business.id),
  ]);
  const bookableStaff = staffMembers.filter(({ bookable }) => bookable);
  const bookableStaffIds = new Set(bookableStaff.map(({ id }) => id));
  return {
    business: serializeBusiness(business, config.publicUrl),
    services: services
      .map((service) => ({ ...service, staffIds: service.staffIds.filter((id) => bookableStaffIds.has(id)) }))
      .filter((service) => !service.archived && service.staffIds.length > 0),
    staff: bookableStaff.map(serializePublicStaffMember),
  };
}
