import { sql, type Column, type SQL } from "drizzle-orm";

/**
 * Matches `column` against the array of ids in the placeholder `placeholderName`.
 * The subquery hides the array's length, for which PostgreSQL would otherwise plan every execution again.
 */
export function matchesAnyId(column: Column, placeholderName: string): SQL {
  return sql`${column} = any((select ${sql.placeholder(placeholderName)}::uuid[])::uuid[])`;
}
