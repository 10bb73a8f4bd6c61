import type { Booking } from "@/shared/schemas/booking";
import type { BusinessCatalog } from "@/shared/schemas/business";
import type { Service } from "@/shared/schemas/service";
import type { PublicStaffMember } from "@/shared/schemas/staff";

export interface LastVisit {
  service: Service;
  /** Undefined if that person no longer offers the service. */
  staffMember: PublicStaffMember | undefined;
}

/** Returns the latest attended visit if its service can still be booked. `pastBookings` is ordered latest first. */
export function findLastVisit(pastBookings: Booking[], { services, staff }: BusinessCatalog): LastVisit | undefined {
  const booking = pastBookings.find(({ status }) => status === "completed" || status === "confirmed");
  const service = services.find(({ id }) => id === booking?.serviceId);
  if (!booking || !service) return undefined;
  return { service, staffMember: staff.find(({ id }) => id === booking.staffId && service.staffIds.includes(id)) };
}
