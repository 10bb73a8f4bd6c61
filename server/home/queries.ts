import { eq, sql } from "drizzle-orm";
import { businesses, clients, staffMembers } from "@/drizzle/schema";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import { hideParameter } from "@/server/db/hide-parameter";
import { MAX_UNMARKED_COUNT } from "@/shared/schemas/home";

const businessId = sql.placeholder("businessId");

/** The status is a literal, because a prepared statement cannot use a partial index through a parameter. */
export const getStaffCountsQuery = definePreparedQuery((db) =>
  db
    .select({
      staffId: staffMembers.id,
      unmarkedCount: sql`(
        select count(*) from (
          select from bookings
          where staff_id = staff_members.id and status = 'confirmed' and end_at <= ${hideParameter("now", "timestamptz")}
          order by end_at desc limit ${sql.raw(String(MAX_UNMARKED_COUNT))}
        ) unmarked
      )`.mapWith(Number),
      /** The upcoming bookings of a staff member who deleted their account, and 0 for everyone else. */
      orphanedCount: sql`(
        select count(*) from bookings
        where staff_members.user_id is null and staff_members.invite_status = 'accepted'
          and staff_members.removed_at is null
          and staff_id = staff_members.id and status = 'confirmed' and end_at > ${hideParameter("now", "timestamptz")}
      )`.mapWith(Number),
    })
    .from(staffMembers)
    .where(eq(staffMembers.businessId, businessId))
    .orderBy(staffMembers.sequenceNumber)
    .prepare("home_staff_counts"),
);

const isVisibleBooking = sql`(${sql.placeholder("isOwner")} or staff_id = ${sql.placeholder("staffId")})`;

/** Selects the clients with a visible booking that starts from `startAt` to `endAt`. */
export const getClientFlagsQuery = definePreparedQuery((db) =>
  db
    .select({
      clientId: clients.id,
      isNew: sql<boolean>`(
        select max(start_at) is null from bookings
        where client_id = clients.id and ${isVisibleBooking}
          and status in ('confirmed', 'completed') and start_at < ${hideParameter("startAt", "timestamptz")}
      )`,
      noShowCount: sql`(
        select count(*) from bookings
        where clients.no_show_count > 0 and client_id = clients.id and ${isVisibleBooking} and status = 'no_show'
      )`.mapWith(Number),
      hasNote: sql<boolean>`clients.note is not null`,
    })
    .from(clients)
    .where(
      sql`clients.id = any(array(
        select client_id from bookings
        where business_id = ${businessId} and ${isVisibleBooking} and status <> 'cancelled'
          and start_at >= ${hideParameter("startAt", "timestamptz")} and start_at < ${hideParameter("endAt", "timestamptz")}
      ))`,
    )
    .prepare("home_client_flags"),
);

const isBookableStaffMember = sql`staff_members.business_id = businesses.id and bookable and removed_at is null`;

export const getSetupStatusQuery = definePreparedQuery((db) =>
  db
    .select({
      hasService: sql<boolean>`exists (
        select from staff_members
          join service_assignments on staff_id = staff_members.id join services on services.id = service_id
        where ${isBookableStaffMember} and not archived and deleted_at is null
      )`,
      hasWorkingHours: sql<boolean>`exists (
        select from staff_members join shifts on staff_id = staff_members.id where ${isBookableStaffMember}
      )`,
      hasBooking: sql<boolean>`(select max(start_at) is not null from bookings where business_id = businesses.id)`,
    })
    .from(businesses)
    .where(eq(businesses.id, businessId))
    .prepare("home_setup_status"),
);
