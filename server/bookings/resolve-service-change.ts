import type { BookingRow } from "@/drizzle/schema";
import { ForbiddenError, NotFoundError } from "@/server/http/errors";
import type { ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { getServiceOffer } from "@/server/services/queries";
import type { BookingLength } from "@/shared/scheduling/schedule";
import type { UpdateBookingInput } from "@/shared/schemas/booking-input";
import type { BookingAccess } from "./booking-access";

interface ServiceChange {
  columns: Pick<BookingRow, "serviceId" | "serviceName" | "priceMinor">;
  /** Absent unless the booking is confirmed: a completed booking or a no-show keeps its times. */
  length?: BookingLength;
}

/** Returns what the booking copies from `input.serviceId`, or undefined if its service stays the same. */
export async function resolveServiceChange(
  { db }: ScheduleTransaction,
  { booking, member }: BookingAccess,
  input: UpdateBookingInput,
): Promise<ServiceChange | undefined> {
  if (input.serviceId === undefined || input.serviceId === booking.serviceId) return undefined;
  if (!member) throw new ForbiddenError("a client cannot set serviceId");
  const { service } = await getServiceOffer(db, input.serviceId);
  if (service.archived || service.businessId !== booking.businessId) throw new NotFoundError("service", service.id);

  const { durationMin = service.durationMin, priceMinor = service.priceMinor, status = booking.status } = input;
  return {
    columns: { serviceId: service.id, serviceName: service.name, priceMinor },
    length: status === "confirmed" ? { durationMin, bufferMin: service.bufferMin } : undefined,
  };
}
