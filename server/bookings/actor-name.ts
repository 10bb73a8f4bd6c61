import { sql } from "drizzle-orm";

// These select from a query that joins `booking_events` and `bookings`.

/** Null unless the event's actor is or was on the team. */
export const actorStaffName = sql<string | null>`(
  select name from staff_members
  where user_id = booking_events.actor_id and business_id = bookings.business_id
  order by sequence_number desc
  limit 1
)`;

/** The name under which the business knows the actor. The name on their account is private. */
export const actorName = sql<string | null>`coalesce(
  ${actorStaffName},
  (select name from clients where user_id = booking_events.actor_id and business_id = bookings.business_id)
)`;
