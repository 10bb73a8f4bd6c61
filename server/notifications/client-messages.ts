import { parsePhoneNumberFromString } from "libphonenumber-js";
import type { BusinessRow } from "@/drizzle/schema";
import type { EmailContent, EmailDetail } from "@/server/mail/email-content";
import type { PushMessage } from "@/server/push/push-gateway";
import { formatLongDuration } from "@/shared/format/duration";
import { formatLocalePrice } from "@/shared/format/price";
import { getShortName } from "@/shared/format/name";
import { isPastCancelCutoff } from "@/shared/scheduling/cancel-cutoff";
import { buildNoticeCard, describeService, getCommonValue, listNoticeDetails } from "./build-visit-card";
import { formatDateTime } from "./format-business-time";
import type { Notice, Visit } from "./load-notice";
import type { ClientRecipient } from "./recipients";

const WORDING = {
  created: { label: "Confirmed", participle: "confirmed" },
  changed: { label: "Changed", participle: "changed" },
  cancelled: { label: "Cancelled", participle: "cancelled" },
};

export interface ClientEmailOptions {
  client: ClientRecipient;
  publicUrl: string;
  now: Date;
}

type NextStep = Pick<EmailContent, "button" | "hint">;

export function formatVisitPrice({ priceMinor, currency }: Visit, { country }: BusinessRow): string | undefined {
  return priceMinor > 0 ? formatLocalePrice(priceMinor, currency, `en-${country}`) : undefined;
}

export function listContactDetails({ address, phone }: BusinessRow): EmailDetail[] {
  return [
    { label: "Where", value: address },
    { label: "Phone", value: parsePhoneNumberFromString(phone)?.formatInternational(), url: `tel:${phone}` },
  ];
}

/** Tells the client how to change `visit`. Only a client with an account can open it in the app. */
export function buildChangeStep(visit: Visit, business: BusinessRow, options: ClientEmailOptions): NextStep {
  const contactHint = "Need to change or cancel? Call us or reply to this email.";
  if (!options.client.userId) return { hint: contactHint };

  const { cancelCutoffMin } = business;
  const button = { label: "View appointment", url: `${options.publicUrl}/appointments/${visit.bookingId}` };
  if (isPastCancelCutoff(new Date(visit.startAt), cancelCutoffMin, options.now)) return { button, hint: contactHint };
  const deadline = cancelCutoffMin > 0 ? `${formatLongDuration(cancelCutoffMin)} before it starts` : "it starts";
  return { button, hint: `You can reschedule or cancel in the app until ${deadline}.` };
}

function buildRebookStep(business: BusinessRow, publicUrl: string): NextStep {
  if (!business.active) return { hint: `${business.name} no longer takes bookings on Dayleaf.` };
  return {
    button: { label: "Book another time", url: `${publicUrl}/b/${business.bookingCode}` },
    hint: "Didn’t expect this? Call us or reply to this email.",
  };
}

/** Returns `Appointment changed` or `Appointments cancelled`. */
function buildClientTitle({ type, visits }: Notice): string {
  return `${visits.length === 1 ? "Appointment" : "Appointments"} ${WORDING[type].participle}`;
}

/** Returns `Cut, Tue, 9 Mar at 09:00` or `4 visits from Tue, 9 Mar at 09:00`. */
function summarizeVisits({ visits, business }: Notice, describeVisit: (visit: Visit) => string): string {
  const dateTime = formatDateTime(visits[0].startAt, business);
  return visits.length === 1 ? `${describeVisit(visits[0])}, ${dateTime}` : `${visits.length} visits from ${dateTime}`;
}

export function buildClientEmail(notice: Notice, options: ClientEmailOptions): EmailContent {
  const { type, visits, business } = notice;
  const { label, participle } = WORDING[type];
  const [noun, verb] = visits.length === 1 ? ["appointment", "has"] : ["appointments", "have"];
  const price = getCommonValue(visits.map((visit) => formatVisitPrice(visit, business)));
  return {
    subject: `${label}: ${summarizeVisits(notice, ({ serviceName }) => serviceName)} · ${business.name}`,
    businessName: business.name,
    heading: type === "created" ? "You’re booked" : buildClientTitle(notice),
    introduction: `Hi ${getShortName(options.client.name)}, your ${noun} at ${business.name} ${verb} been ${participle}.`,
    card: buildNoticeCard(notice, describeService),
    details: [
      ...listNoticeDetails(notice),
      { label: visits.length === 1 ? "Price" : "Per visit", value: type === "cancelled" ? null : price },
      ...listContactDetails(business),
    ],
    ...(type === "cancelled"
      ? buildRebookStep(business, options.publicUrl)
      : buildChangeStep(visits[0], business, options)),
  };
}

/** Returns ` (was Tue, 9 Mar at 09:00)` if the start of a single visit changed, else an empty string. */
function formatPreviousStart({ visits, business }: Notice): string {
  const [{ before, startAt }] = visits;
  if (visits.length > 1 || !before || before.startAt === startAt) return "";
  return ` (was ${formatDateTime(before.startAt, business)})`;
}

export function buildClientPush(notice: Notice, clientId: string): PushMessage {
  const { type, business } = notice;
  const [{ bookingId, currentClientId }] = notice.visits;
  return {
    title: `${buildClientTitle(notice)} · ${business.name}`,
    body: `${summarizeVisits(notice, describeService)}${formatPreviousStart(notice)}`,
    data: {
      audience: "client",
      type,
      businessId: business.id,
      bookingId: business.active && currentClientId === clientId ? bookingId : null,
      isOwnChange: false,
      isMinorChange: false,
    },
  };
}
