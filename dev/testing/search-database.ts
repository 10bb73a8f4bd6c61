import { sql } from "drizzle-orm";
import type { DevServer } from "@/dev/server";

/** Returns the tables of all schemas, as `schema.table`, in which a row contains one of `texts` in any letter case. */
export async function searchDatabase({ context: { db } }: DevServer, texts: string[]): Promise<string[]> {
  const { rows: tables } = await db.execute<{ schemaname: string; tablename: string }>(sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
    order by schemaname, tablename`);
  const patterns = sql.param(texts.map((text) => `%${text}%`));

  const matchingTableNames: string[] = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await db.execute(sql`
      select from ${sql.identifier(schemaname)}.${sql.identifier(tablename)} as table_row
      where table_row::text ilike any(${patterns})`);
    if (rows.length > 0) matchingTableNames.push(`${schemaname}.${tablename}`);
  }
  return matchingTableNames;
}
