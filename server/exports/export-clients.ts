import { and, eq, sql } from "drizzle-orm";
import { clients, type ClientRow, type UserRow } from "@/drizzle/schema";
import { requireOwner } from "@/server/access/membership";
import {
  selectLastVisitAt,
  selectSpentMinor,
  selectVisitCount,
  type ClientScope,
} from "@/server/clients/client-figures";
import { NAME_SORT_KEY } from "@/server/clients/list-visible-clients";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { ExportQuery } from "@/shared/schemas/export";
import { formatDecimalPrice, type CsvTable } from "./csv-table";
import { BATCH_SIZE, readBatches } from "./read-batches";

interface ExportedClient {
  client: ClientRow;
  visitCount: number;
  spentMinor: number;
  lastVisitAt: Date | null;
}

function loadClientBatch(db: Database, scope: ClientScope, lastRow?: ExportedClient): Promise<ExportedClient[]> {
  const isAfterLastRow = lastRow && sql`(${NAME_SORT_KEY}) > (${lastRow.client.searchName}, ${lastRow.client.id})`;
  return db
    .select({
      client: clients,
      visitCount: selectVisitCount(scope),
      spentMinor: selectSpentMinor(scope),
      lastVisitAt: selectLastVisitAt(scope),
    })
    .from(clients)
    .where(and(eq(clients.businessId, scope.member.business.id), isAfterLastRow))
    .orderBy(NAME_SORT_KEY)
    .limit(BATCH_SIZE);
}

/** Returns all clients of the business, by name. */
export async function exportClients(
  { db, clock }: ServerContext,
  user: UserRow,
  businessId: string,
  query: ExportQuery,
): Promise<CsvTable<ExportedClient>> {
  const scope = { member: await requireOwner(db, user, businessId), now: clock.getNow() };
  const { timeZone, currency } = scope.member.business;
  return {
    fileName: "clients.csv",
    columns: {
      Name: ({ client }) => client.name,
      Phone: ({ client }) => client.phone,
      Email: ({ client }) => client.email,
      Visits: ({ visitCount }) => visitCount,
      "No-shows": ({ client }) => client.noShowCount,
      Spent: ({ spentMinor }) => formatDecimalPrice(spentMinor, currency, query),
      Currency: () => currency,
      "Last visit": ({ lastVisitAt }) => lastVisitAt && toLocalDate(lastVisitAt.getTime(), timeZone),
      Added: ({ client }) => toLocalDate(client.createdAt.getTime(), timeZone),
      Blocked: ({ client }) => (client.blocked ? "Yes" : "No"),
      Note: ({ client }) => client.note,
    },
    batches: readBatches((lastRow) => loadClientBatch(db, scope, lastRow)),
  };
}
