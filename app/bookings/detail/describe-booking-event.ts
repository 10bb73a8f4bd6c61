import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { formatPrice } from "@/lib/format/price";
import { formatDateTime, formatTime } from "@/lib/format/time";
import { formatDuration } from "@/shared/format/duration";
import { getShortName } from "@/shared/format/name";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { Booking, BookingEvent, BookingSnapshot, BookingStatus } from "@/shared/schemas/booking";

interface HistoryContext extends Pick<Booking, "source" | "currency"> {
  timeZone: string;
  /** The signed-in user. */
  userId: string;
  staffMembers: { id: string; name: string }[];
  services: { id: string; name: string }[];
}

const STATUS_PHRASES: Record<BookingStatus, string> = {
  confirmed: "set it back to confirmed",
  completed: "marked it as completed",
  no_show: "marked it as a no-show",
  cancelled: "cancelled it",
};

function getActorLabel({ actorId, actorName }: BookingEvent, userId: string): string {
  if (actorId === userId) return "You";
  return actorName ? getShortName(actorName) : "Someone";
}

/** Includes the date only if the move changed it. */
function formatPreviousStart(before: BookingSnapshot, after: BookingSnapshot, timeZone: string): string {
  const isSameDate =
    toLocalDate(Date.parse(before.startAt), timeZone) === toLocalDate(Date.parse(after.startAt), timeZone);
  return isSameDate ? formatTime(before.startAt, timeZone) : formatDateTime(before.startAt, timeZone);
}

/** Another service implies another duration and price, so those are named only if the service stayed the same. */
function listServicePhrases(before: BookingSnapshot, after: BookingSnapshot, context: HistoryContext): string[] {
  if (before.serviceId !== after.serviceId) {
    const service = context.services.find(({ id }) => id === before.serviceId);
    return [service ? `changed the service from ${service.name}` : "changed the service"];
  }
  const phrases: string[] = [];
  const previousDurationMin = differenceInMinutes(before.endAt, before.startAt);
  if (previousDurationMin !== differenceInMinutes(after.endAt, after.startAt)) {
    phrases.push(`changed the duration from ${formatDuration(previousDurationMin)}`);
  }
  if (before.priceMinor !== after.priceMinor) {
    phrases.push(`changed the price from ${formatPrice(before.priceMinor, context.currency)}`);
  }
  return phrases;
}

function listChangePhrases(before: BookingSnapshot, after: BookingSnapshot, context: HistoryContext): string[] {
  const phrases: string[] = [];
  if (before.startAt !== after.startAt) {
    phrases.push(`moved it from ${formatPreviousStart(before, after, context.timeZone)}`);
  }
  if (before.staffId !== after.staffId) {
    const staffMember = context.staffMembers.find(({ id }) => id === before.staffId);
    phrases.push(staffMember ? `reassigned it from ${getShortName(staffMember.name)}` : "reassigned it");
  }
  phrases.push(...listServicePhrases(before, after, context));
  if (before.status !== after.status) phrases.push(STATUS_PHRASES[after.status]);
  return phrases;
}

/** Returns a sentence such as `Ana moved it from 2:00 PM`. */
export function describeBookingEvent(event: BookingEvent, context: HistoryContext): string {
  if (!event.before && !event.actorName && context.source === "client") return "The client booked in the app";
  const actorLabel = getActorLabel(event, context.userId);
  if (!event.before) return `${actorLabel} ${context.source === "client" ? "booked in the app" : "added the booking"}`;
  // Snapshots hold neither notes nor the client, so a change to those yields no phrase.
  const changes = listChangePhrases(event.before, event.after, context).join(" and ");
  return `${actorLabel} ${changes || "edited the details"}`;
}
