import { formatCount } from "@/shared/format/count";
import type { ClientProfile } from "@/shared/schemas/client";

export function describeBlocking({ userId, email }: Pick<ClientProfile, "userId" | "email">): string {
  const effect = "They can’t book or reschedule in the app. Their bookings stay, and you can still book them yourself.";
  if (userId) return effect;
  return email
    ? `${effect}\n\nThis applies when they sign in with the same name and ${email}.`
    : `${effect}\n\nAdd their email too. Without it, Dayleaf can’t recognise them when they sign in.`;
}

export function describeErasure({
  upcomingBookingCount,
  blocked,
}: Pick<ClientProfile, "upcomingBookingCount" | "blocked">): string {
  const paragraphs = [
    "Their contact details and all notes are deleted for good. Past bookings stay in your reports, without a name.",
    upcomingBookingCount > 0 &&
      `This also cancels ${formatCount(upcomingBookingCount, "upcoming booking")}. They get no message, so tell them first.`,
    blocked && "They can then book online again.",
  ];
  return paragraphs.filter(Boolean).join("\n\n");
}
