import type { BusinessRow } from "@/drizzle/schema";
import type { EmailContent } from "@/server/mail/email-content";
import { buildVisitCard, describeService, listServiceDetails } from "@/server/notifications/build-visit-card";
import {
  buildChangeStep,
  formatVisitPrice,
  listContactDetails,
  type ClientEmailOptions,
} from "@/server/notifications/client-messages";
import { formatDateTime, formatTime, formatTimeZone } from "@/server/notifications/format-business-time";
import type { Visit } from "@/server/notifications/load-notice";
import type { PushMessage } from "@/server/push/push-gateway";
import { getShortName } from "@/shared/format/name";
import { countDaysBetween } from "@/shared/scheduling/local-date";
import { toLocalDate } from "@/shared/scheduling/time-zone";

const RELATIVE_DAY_NAMES = ["today", "tomorrow"];

function getRelativeDayName({ startAt }: Visit, { timeZone }: BusinessRow, now: Date): string | undefined {
  const dayCount = countDaysBetween(toLocalDate(now.getTime(), timeZone), toLocalDate(Date.parse(startAt), timeZone));
  return RELATIVE_DAY_NAMES[dayCount];
}

/** Returns `tomorrow at 15:00` or `on Fri, 12 Mar at 15:00`. */
function formatStart(visit: Visit, business: BusinessRow, now: Date): string {
  const dayName = getRelativeDayName(visit, business, now);
  if (!dayName) return `on ${formatDateTime(visit.startAt, business)}`;
  return `${dayName} at ${formatTime(visit.startAt, business)}`;
}

export function buildReminderPush(visit: Visit, business: BusinessRow, now: Date): PushMessage {
  return {
    title: `Reminder · ${business.name}`,
    body: `${describeService(visit)} ${formatStart(visit, business, now)} (${formatTimeZone(business)})`,
    data: {
      audience: "client",
      type: "reminder",
      businessId: business.id,
      bookingId: visit.bookingId,
      isOwnChange: false,
      isMinorChange: false,
    },
  };
}

export function buildReminderEmail(visit: Visit, business: BusinessRow, options: ClientEmailOptions): EmailContent {
  const { client, now } = options;
  return {
    subject: `Reminder: ${visit.serviceName} ${formatStart(visit, business, now)} · ${business.name}`,
    businessName: business.name,
    heading: `See you ${getRelativeDayName(visit, business, now) ?? "soon"}`,
    introduction: `Hi ${getShortName(client.name)}, your appointment at ${business.name} is coming up.`,
    card: buildVisitCard(visit, business),
    details: [
      ...listServiceDetails([visit]),
      { label: "Price", value: formatVisitPrice(visit, business) },
      ...listContactDetails(business),
    ],
    ...buildChangeStep(visit, business, options),
  };
}
