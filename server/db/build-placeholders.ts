import { sql, type Placeholder } from "drizzle-orm";

/** Returns the `values` of a prepared insert: for each column, a placeholder with the column's name. */
export function buildPlaceholders<Name extends string>(...columnNames: Name[]): Record<Name, Placeholder> {
  const entries = columnNames.map((name) => [name, sql.placeholder(name)]);
  return Object.fromEntries(entries);
}
