import type { EmailContent } from "@/server/mail/email-content";
import { formatEventTitle, getChangeParticiple } from "@/shared/format/booking-event";
import { buildNoticeCard, describeService, getCommonValue, listNoticeDetails } from "./build-visit-card";
import { formatDateTime } from "./format-business-time";
import { isAppointmentChange } from "./is-appointment-change";
import type { ChangedVisit, Notice } from "./load-notice";

function getClientName({ clientName }: ChangedVisit): string {
  return clientName ?? "Walk-in";
}

/** Returns true if `visit` belonged to the recipient both before and after the event, so their name adds nothing. */
function isOwnVisit({ staffId, before }: ChangedVisit, recipientStaffId: string): boolean {
  return staffId === recipientStaffId && (!before || before.staffId === staffId);
}

function describeVisit(visit: ChangedVisit, recipientStaffId: string): string {
  const service = isOwnVisit(visit, recipientStaffId) ? visit.serviceName : describeService(visit);
  return `${getClientName(visit)} · ${service}`;
}

/** Returns true if nobody's schedule changed, as after an edit of a note, the price or the attendance. */
export function isMinorNotice({ type, visits }: Notice): boolean {
  return type === "changed" && !visits.some((visit) => visit.before && isAppointmentChange(visit.before, visit));
}

export function buildTeamTitle({ visits }: Notice): string {
  return formatEventTitle({ before: visits[0].before, after: visits[0] }, visits.length);
}

/** Returns `Mia Kranz · Cut with Ana Silva, Tue, 9 Mar at 09:00`. */
export function buildTeamSummary({ visits, business }: Notice, recipientStaffId: string): string {
  const staffName = getCommonValue(
    visits.map((visit) => (isOwnVisit(visit, recipientStaffId) ? null : visit.staffName)),
  );
  const commonDescription = getCommonValue(visits.map((visit) => describeVisit(visit, recipientStaffId)));
  const description = commonDescription ?? (staffName ? `With ${staffName}` : business.name);
  const dateTime = formatDateTime(visits[0].startAt, business);
  return visits.length === 1 ? `${description}, ${dateTime}` : `${description}, from ${dateTime}`;
}

export function buildTeamEmail(notice: Notice, recipientStaffId: string): EmailContent {
  const { visits, business, actorName } = notice;
  const title = buildTeamTitle(notice);
  const participle = getChangeParticiple({ before: visits[0].before, after: visits[0] });
  const action = `${visits.length === 1 ? "This booking was" : "These bookings were"} ${participle}`;
  return {
    subject: `${title}: ${buildTeamSummary(notice, recipientStaffId)}`,
    businessName: business.name,
    heading: title,
    introduction: actorName ? `${action} by ${actorName}.` : `${action}.`,
    card: buildNoticeCard(notice, (visit) => describeVisit(visit, recipientStaffId)),
    details: [
      ...listNoticeDetails(notice),
      { label: "Client", value: getCommonValue(visits.map(getClientName)) },
      { label: "Note", value: getCommonValue(visits.map(({ note }) => note)) },
    ],
    hint: "We emailed you because a notification couldn’t reach your phone. Check that notifications are turned on for Dayleaf.",
  };
}
