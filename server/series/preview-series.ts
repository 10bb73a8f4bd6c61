import type { UserRow } from "@/drizzle/schema";
import { requireMember } from "@/server/access/membership";
import type { ServerContext } from "@/server/context";
import { getServiceOffer } from "@/server/services/queries";
import type { PreviewSeriesInput, SeriesPreview } from "@/shared/schemas/series";
import { planSeries } from "./plan-series";

export async function previewSeries(
  { db }: ServerContext,
  user: UserRow,
  input: PreviewSeriesInput,
): Promise<SeriesPreview> {
  const { service } = await getServiceOffer(db, input.serviceId);
  const member = await requireMember(db, user, service.businessId);
  const visits = await planSeries(db, member, service, input);
  return { visits: visits.map(({ times, conflict }) => ({ startAt: times.startAt.toISOString(), conflict })) };
}
