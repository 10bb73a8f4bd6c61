import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import type { SlotSelection } from "@/components/slot-picker/slot-picker";
import type { QueryState } from "@/components/query-content";
import { useMembership } from "@/hooks/use-account";
import { usePreviewSeriesQuery } from "@/lib/api/series";
import { getWeekday } from "@/shared/scheduling/local-date";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import { recurrenceSchema, type Recurrence, type SeriesVisit } from "@/shared/schemas/series";
import type { Service } from "@/shared/schemas/service";
import type { RecurrenceValues } from "./new-booking-schema";

export interface VisitChoice extends SeriesVisit {
  isIncluded: boolean;
}

export interface SeriesPlan {
  recurrence: Recurrence;
  visitsQuery: QueryState<VisitChoice[]>;
  includedStarts: string[];
  skippedStarts: string[];
  /** True if the user has chosen a visit that is marked as outside hours, which needs no second confirmation. */
  allowOutsideHours: boolean;
  toggleVisit: (visit: VisitChoice) => void;
}

/**
 * Previews the series and tracks which visits to book: the free ones, unless the user decides otherwise.
 * Returns null while `values` is disabled or invalid.
 */
export function useSeriesPlan(values: RecurrenceValues, service: Service, slot: SlotSelection): SeriesPlan | null {
  const { timeZone } = useMembership().business;
  const [isIncludedByStart, setIsIncludedByStart] = useState<Record<string, boolean>>({});

  const startWeekday = getWeekday(toLocalDate(Date.parse(slot.startAt), timeZone));
  const weekdays = [...new Set([startWeekday, ...values.extraWeekdays])];
  const recurrence = values.isEnabled ? recurrenceSchema.safeParse({ ...values, weekdays }).data : undefined;
  const query = usePreviewSeriesQuery(
    recurrence ? { ...slot, serviceId: service.id, durationMin: service.durationMin, recurrence } : skipToken,
  );
  if (!recurrence) return null;

  const visits = (query.currentData?.visits ?? []).map((visit) => ({
    ...visit,
    isIncluded: visit.conflict !== "slot_taken" && (isIncludedByStart[visit.startAt] ?? visit.conflict === null),
  }));
  return {
    recurrence,
    visitsQuery: { ...query, currentData: query.currentData && visits },
    includedStarts: visits.filter(({ isIncluded }) => isIncluded).map(({ startAt }) => startAt),
    skippedStarts: visits.filter(({ isIncluded }) => !isIncluded).map(({ startAt }) => startAt),
    allowOutsideHours: visits.some(({ isIncluded, conflict }) => isIncluded && conflict === "outside_hours"),
    toggleVisit: ({ startAt, isIncluded }) => setIsIncludedByStart({ ...isIncludedByStart, [startAt]: !isIncluded }),
  };
}
