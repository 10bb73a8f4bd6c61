import type { UserRow } from "@/drizzle/schema";
import { requireMember } from "@/server/access/membership";
import { rejectStaffOnlyFields, requireBookingAccess } from "@/server/bookings/booking-access";
import { getBookingLength } from "@/server/bookings/booking-times";
import { listCandidateStaffIds } from "@/server/bookings/list-candidate-staff-ids";
import type { ServerContext } from "@/server/context";
import { NotFoundError } from "@/server/http/errors";
import { loadStaffSchedules } from "@/server/schedule/load-schedules";
import { getServiceOffer } from "@/server/services/queries";
import { listAvailability } from "@/shared/scheduling/availability";
import { getBookingWindow } from "@/shared/scheduling/booking-window";
import { buildDateRange } from "@/shared/scheduling/local-date";
import type { Availability, AvailabilityQuery } from "@/shared/schemas/availability";

export async function getAvailability(
  { db, clock }: ServerContext,
  user: UserRow,
  query: AvailabilityQuery,
): Promise<Availability> {
  const { excludeBookingId } = query;
  const { service, business } = await getServiceOffer(db, query.serviceId);
  const access = excludeBookingId ? await requireBookingAccess(db, user, excludeBookingId) : undefined;
  const isServiceVisible = access ? access.booking.serviceId === service.id : !service.archived;
  if (!isServiceVisible) throw new NotFoundError("service", service.id);
  const member = query.source === "staff" ? await requireMember(db, user, service.businessId) : undefined;
  if (!member) rejectStaffOnlyFields(query);

  const { timeZone, slotStepMin } = business;
  const dateRange = buildDateRange(query.date, query.dayCount);
  const staffIds = await listCandidateStaffIds(db, service, query.staffId, member ?? access?.member);
  const schedules = await loadStaffSchedules(db, { staffIds, timeZone, dateRange, excludeBookingId });

  const { durationMin, bufferMin } = access ? getBookingLength(access.booking) : service;
  const now = clock.getNow();
  const bookingWindow = member
    ? { earliestStartMs: now.getTime(), lastDate: dateRange.lastDate }
    : getBookingWindow(business, now);
  const options = { durationMin: query.durationMin ?? durationMin, bufferMin, slotStepMin, bookingWindow };
  const days = listAvailability(schedules, dateRange, options);
  return {
    timeZone,
    days: days.map((day) => ({ ...day, slots: day.slots.map((startMs) => new Date(startMs).toISOString()) })),
  };
}
