import type { UserRow } from "@/drizzle/schema";
import { canManageStaffMember, requireMember, type Member } from "@/server/access/membership";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import { getFirstRow } from "@/server/db/get-first-row";
import { serializeInterval } from "@/shared/scheduling/interval";
import { getDayInterval, toLocalDate } from "@/shared/scheduling/time-zone";
import { MAX_UNMARKED_COUNT, type HomeSummary } from "@/shared/schemas/home";
import { sumField } from "@/shared/sum-field";
import { listOutsideHoursBookingIds } from "./outside-hours";
import { getClientFlagsQuery, getSetupStatusQuery, getStaffCountsQuery } from "./queries";

type AttentionCounts = Pick<HomeSummary, "unmarkedCount" | "outsideHoursCount" | "deletedAccounts">;

async function getAttentionCounts(db: Database, member: Member, now: Date): Promise<AttentionCounts> {
  const { id: businessId, timeZone } = member.business;
  const allRows = await getStaffCountsQuery(db).execute({ businessId, now });
  const rows = allRows.filter(({ staffId }) => canManageStaffMember(member, staffId));
  const staffIds = rows.map(({ staffId }) => staffId);
  return {
    unmarkedCount: Math.min(sumField(rows, "unmarkedCount"), MAX_UNMARKED_COUNT),
    outsideHoursCount: (await listOutsideHoursBookingIds(db, staffIds, timeZone, now)).length,
    deletedAccounts: rows
      .filter(({ orphanedCount }) => orphanedCount > 0)
      .map(({ staffId, orphanedCount }) => ({ staffId, bookingCount: orphanedCount })),
  };
}

export async function getHomeSummary(
  { db, clock }: ServerContext,
  user: UserRow,
  businessId: string,
): Promise<HomeSummary> {
  const member = await requireMember(db, user, businessId);
  const { timeZone } = member.business;
  const now = clock.getNow();
  const todayRange = serializeInterval(getDayInterval(toLocalDate(now.getTime(), timeZone), timeZone));
  const viewer = { isOwner: member.role === "owner", staffId: member.staffId };

  const [attentionCounts, clientFlags, setupRows] = await Promise.all([
    getAttentionCounts(db, member, now),
    getClientFlagsQuery(db).execute({ businessId, ...todayRange, ...viewer }),
    getSetupStatusQuery(db).execute({ businessId }),
  ]);
  return { ...attentionCounts, clientFlags, setup: getFirstRow(setupRows) };
}
