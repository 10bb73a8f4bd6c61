import type { Pool } from "pg";
import { waitUntil } from "./wait-until";

/** Waits until at least `queryCount` queries in the database of `pool` are waiting for a lock. */
export function waitForBlockedQueries(pool: Pool, queryCount: number): Promise<void> {
  return waitUntil(async () => {
    const { rows } = await pool.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rows.length >= queryCount;
  });
}
