import type { ReactNode } from "react";
import { QueryContent } from "@/components/query-content";
import type { ButtonProps } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { formatDate } from "@/lib/format/date";
import { getShortName } from "@/shared/format/name";
import type { LocalDate } from "@/shared/scheduling/local-date";
import { SlotGridSkeleton } from "./slot-grid";
import { useFirstFreeDate, type DayAvailability, type SlotSearch } from "./use-availability";

interface UnavailableDayProps {
  search: SlotSearch;
  day: DayAvailability;
  /** The chosen person, who can be off while the business is open. */
  staffName: string | undefined;
  /** Offered if no later date is free. */
  fallbackAction?: ButtonProps;
  onSelectDate: (date: LocalDate) => void;
}

function describeDay({ isOpen }: DayAvailability, staffName: string | undefined): string {
  if (isOpen) return "No times left on this day";
  return staffName ? `${getShortName(staffName)} is off on this day` : "Closed on this day";
}

/** Explains a date without slots and offers the next date that has some. */
export function UnavailableDay({
  search,
  day,
  staffName,
  fallbackAction,
  onSelectDate,
}: UnavailableDayProps): ReactNode {
  return (
    <QueryContent query={useFirstFreeDate(search, day.date)} skeleton={<SlotGridSkeleton />}>
      {(nextFreeDate) =>
        nextFreeDate ? (
          <EmptyState
            shape="calendar"
            icon="event-busy"
            title={describeDay(day, staffName)}
            message={`The next free date is ${formatDate(nextFreeDate, "long")}.`}
            action={{
              label: `Go to ${formatDate(nextFreeDate, "short")}`,
              variant: "secondary",
              onPress: () => onSelectDate(nextFreeDate),
            }}
          />
        ) : (
          <EmptyState
            shape="calendar"
            icon="event-busy"
            title="No free times"
            message={`Nothing is free from this day until ${formatDate(search.lastDate, "monthDayYear")}, the last date that can be booked.`}
            action={fallbackAction}
          />
        )
      }
    </QueryContent>
  );
}
