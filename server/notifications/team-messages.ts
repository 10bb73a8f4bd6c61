import type { EmailContent } from "@/server/mail/email-content";
import type { BookingStatus } from "@/shared/schemas/booking";
import { buildNoticeCard, describeService, getCommonValue, listNoticeDetails } from "./build-visit-card";
import { formatDateTime } from "./format-business-time";
import { isMove } from "./is-move";
import type { ChangedVisit, Notice } from "./load-notice";

const STATUS_PARTICIPLES: Record<BookingStatus, string> = {
  confirmed: "reopened",
  cancelled: "cancelled",
  completed: "completed",
  no_show: "marked as a no-show",
};

function getParticiple({ before, ...after }: ChangedVisit): string {
  if (!before) return "made";
  if (before.startAt !== after.startAt) return "moved";
  if (before.staffId !== after.staffId) return "reassigned";
  return before.status === after.status ? "updated" : STATUS_PARTICIPLES[after.status];
}

function getCommonParticiple({ visits }: Notice): string {
  return getCommonValue(visits.map(getParticiple)) ?? "changed";
}

function getClientName({ clientName }: ChangedVisit): string {
  return clientName ?? "Walk-in";
}

function describeVisit(visit: ChangedVisit): string {
  return `${getClientName(visit)} · ${describeService(visit)}`;
}

/** Returns true if nobody's schedule changed, as after an edit of a note, the price or the attendance. */
export function isMinorNotice({ type, visits }: Notice): boolean {
  return type === "changed" && !visits.some((visit) => visit.before && isMove(visit.before, visit));
}

/** Returns `New booking`, `Booking moved` or `4 bookings cancelled`. */
export function buildTeamTitle(notice: Notice): string {
  const count = notice.visits.length;
  if (notice.type === "created") return count === 1 ? "New booking" : `${count} new bookings`;
  return `${count === 1 ? "Booking" : `${count} bookings`} ${getCommonParticiple(notice)}`;
}

/** Returns `Mia Kranz · Cut with Ana Silva, Tue, Mar 9 at 09:00`. */
export function buildTeamSummary({ visits, business }: Notice): string {
  const description = getCommonValue(visits.map(describeVisit)) ?? business.name;
  const dateTime = formatDateTime(visits[0].startAt, business);
  return visits.length === 1 ? `${description}, ${dateTime}` : `${description}, from ${dateTime}`;
}

export function buildTeamEmail(notice: Notice): EmailContent {
  const { visits, business, actorName } = notice;
  const title = buildTeamTitle(notice);
  const action = `${visits.length === 1 ? "This booking was" : "These bookings were"} ${getCommonParticiple(notice)}`;
  return {
    subject: `${title}: ${buildTeamSummary(notice)}`,
    businessName: business.name,
    heading: title,
    introduction: actorName ? `${action} by ${actorName}.` : `${action}.`,
    card: buildNoticeCard(notice, describeVisit),
    details: [
      ...listNoticeDetails(notice),
      { label: "Client", value: getCommonValue(visits.map(getClientName)) },
      { label: "Note", value: getCommonValue(visits.map(({ note }) => note)) },
    ],
    hint: "We emailed you because a notification couldn’t reach your phone. Check that notifications are turned on for Dayleaf.",
  };
}
