import { and, eq, gte, lt, sql, type SQL } from "drizzle-orm";
import { bookings, clients, staffMembers, type BookingRow, type UserRow } from "@/drizzle/schema";
import { requireOwner } from "@/server/access/membership";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import { getDayInterval, toLocalDate, toLocalTime } from "@/shared/scheduling/time-zone";
import type { BookingSource, BookingStatus } from "@/shared/schemas/booking";
import type { BookingExportQuery } from "@/shared/schemas/export";
import { formatDecimalPrice, type CsvTable } from "./csv-table";
import { BATCH_SIZE, readBatches } from "./read-batches";

const STATUS_LABELS: Record<BookingStatus, string> = {
  confirmed: "Confirmed",
  completed: "Completed",
  no_show: "No-show",
  cancelled: "Cancelled",
};

const SOURCE_LABELS: Record<BookingSource, string> = { client: "Client", staff: "Team" };

interface ExportedBooking {
  booking: Pick<
    BookingRow,
    "id" | "startAt" | "endAt" | "serviceName" | "status" | "priceMinor" | "currency" | "source" | "note" | "staffNote"
  >;
  staffName: string;
  client: { name: string; phone: string | null; email: string | null } | null;
}

function loadBookingBatch(
  db: Database,
  condition: SQL | undefined,
  lastRow?: ExportedBooking,
): Promise<ExportedBooking[]> {
  const { id, startAt, endAt, serviceName, status, priceMinor, currency, source, note, staffNote } = bookings;
  const isAfterLastRow = lastRow && sql`(${startAt}, ${id}) > (${lastRow.booking.startAt}, ${lastRow.booking.id})`;
  return db
    .select({
      booking: { id, startAt, endAt, serviceName, status, priceMinor, currency, source, note, staffNote },
      staffName: staffMembers.name,
      client: { name: clients.name, phone: clients.phone, email: clients.email },
    })
    .from(bookings)
    .innerJoin(staffMembers, eq(staffMembers.id, bookings.staffId))
    .leftJoin(clients, eq(clients.id, bookings.clientId))
    .where(and(condition, isAfterLastRow))
    .orderBy(startAt, id)
    .limit(BATCH_SIZE);
}

/** Returns the bookings of the business, earliest first, with dates and times in its time zone. */
export async function exportBookings(
  { db }: ServerContext,
  user: UserRow,
  businessId: string,
  query: BookingExportQuery,
): Promise<CsvTable<ExportedBooking>> {
  const { timeZone } = (await requireOwner(db, user, businessId)).business;
  const { firstDate, lastDate } = query;
  const condition = and(
    eq(bookings.businessId, businessId),
    firstDate ? gte(bookings.startAt, new Date(getDayInterval(firstDate, timeZone).startMs)) : undefined,
    lastDate ? lt(bookings.startAt, new Date(getDayInterval(lastDate, timeZone).endMs)) : undefined,
  );
  return {
    fileName: "bookings.csv",
    columns: {
      Date: ({ booking }) => toLocalDate(booking.startAt.getTime(), timeZone),
      Start: ({ booking }) => toLocalTime(booking.startAt.getTime(), timeZone),
      End: ({ booking }) => toLocalTime(booking.endAt.getTime(), timeZone),
      Service: ({ booking }) => booking.serviceName,
      Staff: ({ staffName }) => staffName,
      Client: ({ client }) => client?.name ?? null,
      Phone: ({ client }) => client?.phone ?? null,
      Email: ({ client }) => client?.email ?? null,
      Status: ({ booking }) => STATUS_LABELS[booking.status],
      Price: ({ booking }) => formatDecimalPrice(booking.priceMinor, booking.currency, query),
      Currency: ({ booking }) => booking.currency,
      "Booked by": ({ booking }) => SOURCE_LABELS[booking.source],
      "Client note": ({ booking }) => booking.note,
      "Private note": ({ booking }) => booking.staffNote,
    },
    batches: readBatches((lastRow) => loadBookingBatch(db, condition, lastRow)),
  };
}
