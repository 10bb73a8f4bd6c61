import { eq, sql, type SQL } from "drizzle-orm";
import {
  bookings,
  businesses,
  clients,
  type BookingRow,
  type BusinessRow,
  type ClientRow,
  type UserRow,
} from "@/drizzle/schema";
import { canManageStaffMember, findMember, type Member } from "@/server/access/membership";
import type { Database } from "@/server/db/database";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import { ForbiddenError, NotFoundError } from "@/server/http/errors";
import type { Booking } from "@/shared/schemas/booking";
import { staffBookingOptionsSchema } from "@/shared/schemas/booking-input";
import { loadBooking } from "./queries";
import { omitStaffNote } from "./serialize-booking";

const STAFF_ONLY_FIELD_NAMES = [...Object.keys(staffBookingOptionsSchema.shape), "status"];

export interface BookingAccess {
  booking: BookingRow;
  business: BusinessRow;
  client: ClientRow | null;
  /** Set if the user is the owner or the assigned staff member. Otherwise the user is the booking's client. */
  member: Member | undefined;
}

const getBookingAccessQuery = definePreparedQuery((db) =>
  db
    .select({ booking: bookings, business: businesses, client: clients })
    .from(bookings)
    .innerJoin(businesses, eq(businesses.id, bookings.businessId))
    .leftJoin(clients, eq(clients.id, bookings.clientId))
    .where(eq(bookings.id, sql.placeholder("bookingId")))
    .prepare("booking_access"),
);

/** Matches the bookings that `member` may see: all for the owner, and their own for a staff member. */
export function isVisibleBooking(member: Member): SQL | undefined {
  return member.role === "owner" ? undefined : eq(bookings.staffId, member.staffId);
}

/** Throws `NotFoundError` unless `user` is the owner, the assigned staff member or the client of the booking. */
export async function requireBookingAccess(db: Database, user: UserRow, bookingId: string): Promise<BookingAccess> {
  const [row] = await getBookingAccessQuery(db).execute({ bookingId });
  if (!row) throw new NotFoundError("booking", bookingId);

  const member = await findMember(db, user, row.business.id);
  if (member && canManageStaffMember(member, row.booking.staffId)) return { ...row, member };
  if (row.client?.userId === user.id) return { ...row, member: undefined };
  throw new NotFoundError("booking", bookingId);
}

/** Loads the current state of the booking with the fields that `access` permits. */
export async function loadVisibleBooking(db: Database, access: Omit<BookingAccess, "client">): Promise<Booking> {
  const booking = await loadBooking(db, access.business, access.booking.id);
  return access.member ? booking : omitStaffNote(booking);
}

/** Throws `ForbiddenError` if a client's request has a field that only the team may send. */
export function rejectStaffOnlyFields(input: object): void {
  const fieldNames = STAFF_ONLY_FIELD_NAMES.filter((fieldName) => fieldName in input);
  if (fieldNames.length > 0) throw new ForbiddenError(`a client cannot set ${fieldNames.join(", ")}`);
}
