import type { EmailContent } from "@/server/mail/email-content";
import { formatEventTitle, getChangeParticiple } from "@/shared/format/booking-event";
import { buildNoticeCard, describeService, getCommonValue, listNoticeDetails } from "./build-visit-card";
import { formatDateTime } from "./format-business-time";
import { isMove } from "./is-move";
import type { ChangedVisit, Notice } from "./load-notice";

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

export function buildTeamTitle({ visits }: Notice): string {
  return formatEventTitle({ before: visits[0].before, after: visits[0] }, visits.length);
}

/** Returns `Mia Kranz · Cut with Ana Silva, Tue, Mar 9 at 09:00`. */
export function buildTeamSummary({ visits, business }: Notice): string {
  const staffName = getCommonValue(visits.map((visit) => visit.staffName));
  const description = getCommonValue(visits.map(describeVisit)) ?? (staffName ? `With ${staffName}` : business.name);
  const dateTime = formatDateTime(visits[0].startAt, business);
  return visits.length === 1 ? `${description}, ${dateTime}` : `${description}, from ${dateTime}`;
}

export function buildTeamEmail(notice: Notice): EmailContent {
  const { visits, business, actorName } = notice;
  const title = buildTeamTitle(notice);
  const participle = getChangeParticiple({ before: visits[0].before, after: visits[0] });
  const action = `${visits.length === 1 ? "This booking was" : "These bookings were"} ${participle}`;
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
