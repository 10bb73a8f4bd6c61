import { randomUUID } from "node:crypto";
import { isEqual } from "date-fns/isEqual";
import type { BookingRow, UserRow } from "@/drizzle/schema";
import { requireMember, type Member } from "@/server/access/membership";
import { createBookingOnce } from "@/server/bookings/idempotency";
import { listBookings, loadBooking } from "@/server/bookings/queries";
import { recordBookingChanges } from "@/server/bookings/record-booking-changes";
import { resolveChosenClientId } from "@/server/bookings/resolve-client";
import { insertBookingRow } from "@/server/bookings/write-booking-row";
import type { ServerContext } from "@/server/context";
import { getFirstRow } from "@/server/db/get-first-row";
import { ConflictError, ValidationError } from "@/server/http/errors";
import { runScheduleTransaction, type ScheduleTransaction } from "@/server/schedule/run-schedule-transaction";
import { getServiceOffer } from "@/server/services/queries";
import type { Booking } from "@/shared/schemas/booking";
import type { CreateSeriesInput } from "@/shared/schemas/series";
import { planSeries, type PlannedVisit } from "./plan-series";
import { isVisibleInSeries } from "./series-access";

/** Returns the visits that are not skipped. Throws if one has a conflict that `input` does not allow. */
function selectVisitsToBook(visits: PlannedVisit[], input: CreateSeriesInput): PlannedVisit[] {
  const { skippedStarts = [], allowOutsideHours } = input;
  const selectedVisits = visits.filter(
    ({ times }) => !skippedStarts.some((startAt) => isEqual(startAt, times.startAt)),
  );
  if (selectedVisits.length === 0) throw new ValidationError({ skippedStarts: "Choose at least one visit" });

  for (const { times, conflict } of selectedVisits) {
    if (conflict === "slot_taken" || (conflict === "outside_hours" && !allowOutsideHours)) {
      throw new ConflictError(conflict, `visit at ${times.startAt.toISOString()} has conflict ${conflict}`);
    }
  }
  return selectedVisits;
}

/** Stores every visit and returns the first. */
async function bookVisits(
  transaction: ScheduleTransaction,
  user: UserRow,
  member: Member,
  input: CreateSeriesInput,
): Promise<Booking> {
  const { db, business } = transaction;
  const { staffId, staffNote, priceMinor, notifyClient } = input;
  const { service } = await getServiceOffer(db, input.serviceId);
  const visits = selectVisitsToBook(await planSeries(db, member, service, input), input);

  const clientId = await resolveChosenClientId(transaction, input);
  const commonValues = { seriesId: randomUUID(), source: "staff", staffId, clientId, staffNote, priceMinor } as const;
  const rows: BookingRow[] = [];
  for (const { times } of visits) {
    rows.push(await insertBookingRow(transaction, service, { ...commonValues, ...times }));
  }
  const changes = rows.map((after) => ({ before: null, after }));
  await recordBookingChanges(transaction, { type: "created", changes, actorId: user.id, notifyClient });
  return loadBooking(db, business, getFirstRow(rows).id);
}

/** Books all visits that are not skipped, or none. A repeated `idempotencyKey` returns the first request's bookings. */
export async function createSeries(
  context: ServerContext,
  user: UserRow,
  input: CreateSeriesInput,
  idempotencyKey?: string,
): Promise<Booking[]> {
  const { service } = await getServiceOffer(context.db, input.serviceId);
  return runScheduleTransaction(context, service.businessId, async (transaction) => {
    const { db, business } = transaction;
    const member = await requireMember(db, user, business.id);
    const firstBooking = await createBookingOnce(db, { user, idempotencyKey, input }, () =>
      bookVisits(transaction, user, member, input),
    );
    return listBookings(db, business, isVisibleInSeries(firstBooking, member));
  });
}
