import { sql, type Column, type SQL } from "drizzle-orm";
import { hideParameter } from "./hide-parameter";

/** Matches `column` against the array of ids in the placeholder `placeholderName`. */
export function matchesAnyId(column: Column, placeholderName: string): SQL {
  return sql`${column} = any(${hideParameter(placeholderName, "uuid[]")})`;
}
