import ical, { ICalAttendeeStatus, ICalCalendarMethod, ICalEventStatus, type ICalOrganizer } from "ical-generator";
import parseAddresses from "nodemailer/lib/addressparser";
import type { CalendarFile } from "@/server/mail/email-content";
import { describeService } from "./build-visit-card";
import type { Notice } from "./load-notice";

/** RFC 5546 allows only one UID in a REQUEST or a CANCEL, so several visits are published, each with its status. */
function selectMethod({ type, visits }: Notice): ICalCalendarMethod {
  if (visits.length > 1) return ICalCalendarMethod.PUBLISH;
  return type === "cancelled" ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.REQUEST;
}

/**
 * A calendar accepts an update only from the event's organizer. A business's address can change, and is erased when
 * it closes, so the organizer has the address of `mailFrom`.
 */
function buildOrganizer(businessName: string, mailFrom: string): ICalOrganizer {
  const [sender] = parseAddresses(mailFrom, { flatten: true });
  if (!sender) throw new Error(`mailFrom contains no address: ${mailFrom}`);
  // A parameter value cannot contain a double quote, and ical-generator's backslash escape for it is invalid.
  return { name: businessName.replaceAll('"', "'"), email: sender.address };
}

/** The UID is the booking's id and the SEQUENCE follows its version, so a calendar updates its entry. */
export function buildCalendarFile(notice: Notice, clientEmail: string, mailFrom: string): CalendarFile {
  const { business } = notice;
  const method = selectMethod(notice);
  const organizer = buildOrganizer(business.name, mailFrom);
  const attendee = { email: clientEmail, status: ICalAttendeeStatus.ACCEPTED, rsvp: false };
  const calendar = ical({
    prodId: { company: "Dayleaf", product: "Dayleaf", language: "EN" },
    method,
    events: notice.visits.map((visit) => ({
      id: visit.bookingId,
      sequence: visit.version - 1,
      stamp: notice.at,
      start: new Date(visit.startAt),
      end: new Date(visit.endAt),
      status: notice.type === "cancelled" ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      summary: `${visit.serviceName} at ${business.name}`,
      description: describeService(visit),
      location: business.address,
      organizer,
      attendees: method === ICalCalendarMethod.PUBLISH ? [] : [attendee],
    })),
  });
  return { method, content: calendar.toString() };
}
