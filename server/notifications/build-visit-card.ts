import type { BusinessRow } from "@/drizzle/schema";
import type { EmailCard, EmailDetail } from "@/server/mail/email-content";
import { isErasedName } from "@/shared/format/erased-names";
import { formatCount } from "@/shared/format/count";
import { formatDateTime, formatLongDate, formatTime, formatTimeZone } from "./format-business-time";
import { isMove } from "./is-move";
import type { ChangedVisit, Notice, Visit } from "./load-notice";

/** Covers a weekly series of one year, and keeps a bulk cancellation below the size at which mail apps truncate. */
const MAX_LISTED_VISIT_COUNT = 60;

/** Returns the value that all `values` share, or undefined if they differ. */
export function getCommonValue<Value>(values: Value[]): Value | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}

export function describeService({ serviceName, staffName }: Visit): string {
  return isErasedName(staffName) ? serviceName : `${serviceName} with ${staffName}`;
}

export function buildVisitCard({ startAt, endAt }: Visit, business: BusinessRow): EmailCard {
  return {
    title: formatLongDate(startAt, business),
    subtitle: `${formatTime(startAt, business)} – ${formatTime(endAt, business)} (${formatTimeZone(business)})`,
  };
}

/** Shows one visit in full, or lists several. A line has the result of `describeVisit` unless all are the same. */
export function buildNoticeCard(notice: Notice, describeVisit: (visit: ChangedVisit) => string): EmailCard {
  const { type, visits, business } = notice;
  const isCancelled = type === "cancelled";
  if (visits.length === 1) return { ...buildVisitCard(visits[0], business), isCancelled };

  const hasCommonDescription = getCommonValue(visits.map(describeVisit)) !== undefined;
  const lines = visits.slice(0, MAX_LISTED_VISIT_COUNT).map((visit) => {
    const dateTime = formatDateTime(visit.startAt, business);
    return hasCommonDescription ? dateTime : `${dateTime} · ${describeVisit(visit)}`;
  });
  if (visits.length > lines.length) lines.push(`and ${visits.length - lines.length} more`);
  return {
    title: formatCount(visits.length, "visit"),
    subtitle: `All in ${formatTimeZone(business)}`,
    lines,
    isCancelled,
  };
}

/** Lists the service and the staff member, if all `visits` share them. */
export function listServiceDetails(visits: Visit[]): EmailDetail[] {
  return [
    { label: "Service", value: getCommonValue(visits.map(({ serviceName }) => serviceName)) },
    {
      label: "With",
      value: getCommonValue(visits.map(({ staffName }) => (isErasedName(staffName) ? null : staffName))),
    },
  ];
}

/** As `listServiceDetails`, preceded by what a single moved visit was before. */
export function listNoticeDetails({ type, visits, business }: Notice): EmailDetail[] {
  const details = listServiceDetails(visits);
  const [visit] = visits;
  const { before } = visit;
  if (type !== "changed" || visits.length > 1 || !before || !isMove(before, visit)) return details;

  const previousTime = `${formatDateTime(before.startAt, business)} – ${formatTime(before.endAt, business)}`;
  const hasPreviousStaffName = before.staffId !== visit.staffId && !isErasedName(before.staffName);
  const value = hasPreviousStaffName ? `${previousTime}, with ${before.staffName}` : previousTime;
  return [{ label: "Was", value }, ...details];
}
