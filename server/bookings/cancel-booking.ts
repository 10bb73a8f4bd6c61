import type { UserRow } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import type { Booking } from "@/shared/schemas/booking";
import type { CancelBookingInput } from "@/shared/schemas/booking-input";
import { rejectStaffOnlyFields } from "./booking-access";
import { enforceCancelCutoff, rejectUnconfirmedBooking } from "./booking-guards";
import { recordBookingChanges } from "./record-booking-changes";
import { runBookingTransaction } from "./run-booking-transaction";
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
    rejectUnconfirmedBooking(before);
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
