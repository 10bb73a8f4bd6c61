import { desc, eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import { bookings, staffMembers } from "@/drizzle/schema";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import { RANKING_LENGTH } from "@/shared/schemas/report";

function countBookings(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

const isReported = sql`bookings.business_id = ${sql.placeholder("businessId")} and status <> 'cancelled'
  and start_at >= ${sql.placeholder("startAt")} and start_at < ${sql.placeholder("endAt")}`;

const revenueMinor = sql`coalesce(sum(price_minor) filter (where status = 'completed'), 0)`.mapWith(Number);
const visitCount = countBookings(sql`status = 'completed'`);

export const getRevenueQuery = definePreparedQuery((db) =>
  db.select({ revenueMinor }).from(bookings).where(isReported).prepare("report_revenue"),
);

/** `dayStarts` holds the instant at which each local date starts, so the database's zone rules are not involved. */
export const getDayTotalsQuery = definePreparedQuery((db) =>
  db
    .select({
      dayIndex: sql<number>`width_bucket(start_at, ${sql.placeholder("dayStarts")}::timestamptz[]) - 1`.as("day_index"),
      revenueMinor,
      visitCount,
      bookingCount: sql`count(*)`.mapWith(Number),
      clientBookedCount: countBookings(sql`source = 'client'`),
      noShowCount: countBookings(sql`status = 'no_show'`),
      unmarkedCount: countBookings(sql`status = 'confirmed' and end_at <= ${sql.placeholder("now")}`),
    })
    .from(bookings)
    .where(isReported)
    .groupBy(sql`day_index`)
    .prepare("report_days"),
);

/** Selects every staff member of the business, removed ones included. */
export const getStaffTotalsQuery = definePreparedQuery((db) => {
  const totals = db
    .select({
      staffId: bookings.staffId,
      revenueMinor: revenueMinor.as("revenue_minor"),
      bookedMin: sql`round(extract(epoch from sum(occupied_until - start_at)) / 60)`.as("booked_min"),
    })
    .from(bookings)
    .where(isReported)
    .groupBy(bookings.staffId)
    .as("totals");
  return db
    .select({
      ...getTableColumns(staffMembers),
      revenueMinor: sql`coalesce(${totals.revenueMinor}, 0)`.mapWith(Number),
      bookedMin: sql`coalesce(${totals.bookedMin}, 0)`.mapWith(Number),
    })
    .from(staffMembers)
    .leftJoin(totals, eq(totals.staffId, staffMembers.id))
    .where(eq(staffMembers.businessId, sql.placeholder("businessId")))
    .orderBy((columns) => [desc(columns.revenueMinor), staffMembers.sequenceNumber])
    .prepare("report_staff");
});

export const getTopServicesQuery = definePreparedQuery((db) =>
  db
    .select({
      id: bookings.serviceId,
      name: sql<string>`(select name from services where services.id = bookings.service_id)`,
      revenueMinor,
      visitCount,
    })
    .from(bookings)
    .where(sql`${isReported} and status = 'completed'`)
    .groupBy(bookings.serviceId)
    .orderBy(desc(revenueMinor), desc(visitCount), bookings.serviceId)
    .limit(RANKING_LENGTH)
    .prepare("report_services"),
);

export const getTopClientsQuery = definePreparedQuery((db) =>
  db
    .select({
      id: sql<string>`client_id`,
      name: sql<string>`(select name from clients where clients.id = bookings.client_id)`,
      revenueMinor,
      visitCount,
    })
    .from(bookings)
    .where(sql`${isReported} and status = 'completed' and client_id is not null`)
    .groupBy(bookings.clientId)
    .orderBy(desc(revenueMinor), desc(visitCount), bookings.clientId)
    .limit(RANKING_LENGTH)
    .prepare("report_clients"),
);
