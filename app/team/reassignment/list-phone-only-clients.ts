import type { PhoneOnlyClient } from "@/shared/schemas/account-deletion";
import type { ReassignableBooking } from "@/shared/schemas/reassignment";

type BookingContact = Pick<ReassignableBooking, "clientId" | "clientName" | "phoneOnlyNumber" | "startAt">;

/** Returns each client of `bookings` who can be told only by phone, once. `bookings` must be earliest first. */
export function listPhoneOnlyClients(bookings: BookingContact[]): PhoneOnlyClient[] {
  const clientsById = new Map<string, PhoneOnlyClient>();
  for (const { clientId: id, clientName: name, phoneOnlyNumber: phone, startAt } of bookings) {
    if (!id || !name || !phone) continue;
    const client = clientsById.get(id) ?? { id, name, phone, nextStartAt: startAt, bookingCount: 0 };
    clientsById.set(id, { ...client, bookingCount: client.bookingCount + 1 });
  }
  return [...clientsById.values()];
}
