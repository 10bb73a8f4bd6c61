import { sql, type SQL } from "drizzle-orm";

/**
 * Returns the placeholder `placeholderName` inside a subquery, which hides its value from the planner. PostgreSQL plans
 * a prepared statement again for every execution if it expects a narrow range or a short array to give a cheaper plan.
 */
export function hideParameter(placeholderName: string, type: "timestamptz" | "uuid[]" | "int[]"): SQL {
  return sql`(select ${sql.placeholder(placeholderName)}::${sql.raw(type)})::${sql.raw(type)}`;
}
