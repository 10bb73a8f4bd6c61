import { BOOKING_STATUSES, WALK_IN_LABEL } from "@/constants/booking-statuses";
import { formatRelativeDate } from "@/lib/format/date";
import { formatPrice } from "@/lib/format/price";
import { formatRangeDuration, formatTime } from "@/lib/format/time";
import { formatEventTitle } from "@/shared/format/booking-event";
import { getShortName } from "@/shared/format/name";
import type { LocalDate } from "@/shared/scheduling/local-date";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { InboxItem } from "@/shared/schemas/inbox";

/** One value of a booking, with the value that it replaced if it changed. */
export interface DetailLine {
  previous?: string;
  current: string;
}

interface InboxItemDescription {
  title: string;
  summary: string;
  details: DetailLine[];
}

interface DisplayContext {
  timeZone: string;
  currency: string;
  today: LocalDate;
  showsStaffName: boolean;
}

/** Omits the previous date if the booking stayed on its day. */
function describeStart({ before, after, bookingCount }: InboxItem, { timeZone, today }: DisplayContext): DetailLine {
  const formatDay = (instant: string): string => formatRelativeDate(toLocalDate(Date.parse(instant), timeZone), today);
  const day = formatDay(after.startAt);
  const otherBookings = bookingCount > 1 ? ` and ${bookingCount - 1} more` : "";
  const current = `${day}, ${formatTime(after.startAt, timeZone)}${otherBookings}`;
  if (!before || before.startAt === after.startAt) return { current };

  const previousDay = formatDay(before.startAt);
  const previousTime = formatTime(before.startAt, timeZone);
  return { previous: previousDay === day ? previousTime : `${previousDay}, ${previousTime}`, current };
}

/** Lists what changed besides the start. Snapshots hold no notes or clients, so such a change gets a general line. */
function describeOtherChanges(item: InboxItem, currency: string): DetailLine[] {
  const { type, before, after, staffName, previousStaffName } = item;
  if (type !== "changed" || !before) return [];
  const changes = [
    { previous: previousStaffName ?? staffName, current: staffName },
    { previous: BOOKING_STATUSES[before.status].label, current: BOOKING_STATUSES[after.status].label },
    { previous: formatRangeDuration(before), current: formatRangeDuration(after) },
    { previous: formatPrice(before.priceMinor, currency), current: formatPrice(after.priceMinor, currency) },
  ].filter(({ previous, current }) => previous !== current);
  return changes.length === 0 && before.startAt === after.startAt ? [{ current: "Details updated" }] : changes;
}

export function describeInboxItem(item: InboxItem, context: DisplayContext): InboxItemDescription {
  const staffSuffix = context.showsStaffName ? ` with ${getShortName(item.staffName)}` : "";
  return {
    title: formatEventTitle(item, item.bookingCount),
    summary: `${item.clientName ?? WALK_IN_LABEL} · ${item.serviceName}${staffSuffix}`,
    details: [describeStart(item, context), ...describeOtherChanges(item, context.currency)],
  };
}
