import type { UserRow } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import { ConflictError } from "@/server/http/errors";
import type { Booking } from "@/shared/schemas/booking";
import type { CancelBookingInput } from "@/shared/schemas/booking-input";
import { rejectStaffOnlyFields } from "./booking-access";
import { recordBookingChanges } from "./record-booking-changes";
import { enforceCancelCutoff, runBookingTransaction } from "./run-booking-transaction";
import { updateBookingRow } from "./write-booking-row";

export function cancelBooking(
  context: ServerContext,
  user: UserRow,
  bookingId: string,
  input: CancelBookingInput,
): Promise<Booking> {
  const { version, notifyClient } = input;
  return runBookingTransaction(context, user, { bookingId, version }, async (transaction, access) => {
    const { booking: before, member } = access;
    if (!member) rejectStaffOnlyFields(input);
    if (before.status !== "confirmed") {
      throw new ConflictError("invalid_status", `booking ${bookingId} has status ${before.status}, expected confirmed`);
    }
    enforceCancelCutoff(access, transaction.now);

    const after = await updateBookingRow(transaction, before, { status: "cancelled" });
    await recordBookingChanges(transaction, {
      type: "cancelled",
      changes: [{ before, after }],
      actorId: user.id,
      notifyClient,
    });
  });
}
