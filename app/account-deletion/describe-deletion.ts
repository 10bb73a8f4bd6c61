import { formatCount } from "@/shared/format/count";
import type { AffectedBusiness, Closure, DeletionPreview } from "@/shared/schemas/account-deletion";

export function describeCancellations(count: number, noun: string): string {
  return `${formatCount(count, noun)} will be cancelled`;
}

/** Says who is told about the cancellations and how. Returns null if no booking has a client. */
export function describeClientNotices(closure: Closure): string | null {
  const { emailedClientCount, phoneOnlyClientCount, unreachableClientCount } = closure;
  const sentences = [
    emailedClientCount > 0 && `We’ll email ${formatCount(emailedClientCount, "client")}.`,
    phoneOnlyClientCount > 0 && `${formatCount(phoneOnlyClientCount, "client")} can only be told by phone.`,
    unreachableClientCount > 0 &&
      `${formatCount(unreachableClientCount, "client has", "clients have")} no contact details.`,
  ];
  return sentences.filter(Boolean).join(" ") || null;
}

export function describeEmployment({ bookingCount }: AffectedBusiness): string {
  if (bookingCount === 0) return "You have no upcoming bookings there.";
  return `${formatCount(bookingCount, "upcoming booking stays", "upcoming bookings stay")} for the owner to reassign.`;
}

/** Returns the message of the final confirmation. */
export function summarizeDeletion({ appointments, closures }: DeletionPreview): string {
  const cancelledCount = [...appointments, ...closures].reduce((sum, { bookingCount }) => sum + bookingCount, 0);
  const noun = closures.length > 0 ? "booking" : "appointment";
  const sentences = [
    ...closures.map(({ business }) => `${business.name} will close.`),
    cancelledCount > 0 && `${describeCancellations(cancelledCount, noun)}.`,
    "Your details will be erased, and this can’t be undone.",
  ];
  return sentences.filter(Boolean).join(" ");
}
