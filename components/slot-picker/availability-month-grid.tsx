import { useState, type ReactNode } from "react";
import { MonthGrid } from "@/components/ui/month-grid";
import { useGetAvailabilityQuery } from "@/lib/api/availability";
import { getMonthStart } from "@/shared/scheduling/calendar-period";
import type { LocalDate } from "@/shared/scheduling/local-date";
import type { SlotSearch } from "./use-availability";

const MAX_MONTH_DAY_COUNT = 31;

export interface AvailabilityMonthGridProps {
  search: SlotSearch;
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** A month grid that marks the dates without slots, once the visible month has loaded. */
export function AvailabilityMonthGrid({ search, selectedDate, onSelect }: AvailabilityMonthGridProps): ReactNode {
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));
  const { currentData } = useGetAvailabilityQuery({
    ...search.filter,
    date: monthStart,
    dayCount: MAX_MONTH_DAY_COUNT,
  });
  return (
    <MonthGrid
      selectedDate={selectedDate}
      today={search.today}
      minDate={search.today}
      maxDate={search.lastDate}
      unavailableDates={currentData?.days.filter(({ slots }) => slots.length === 0).map(({ date }) => date)}
      onMonthChange={setMonthStart}
      onSelect={onSelect}
    />
  );
}
