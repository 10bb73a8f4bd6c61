import { useState, type ReactNode } from "react";
import { QueryContent } from "@/components/query-content";
import type { ButtonProps } from "@/components/ui/button";
import { useToday } from "@/hooks/use-now";
import type { SlotFilter } from "@/lib/api/availability";
import { addDaysToDate, type LocalDate } from "@/shared/scheduling/local-date";
import type { Business } from "@/shared/schemas/business";
import type { PublicStaffMember } from "@/shared/schemas/staff";
import { DateStrip } from "./date-strip";
import { MonthTitle } from "./month-title";
import { SlotGrid, SlotGridSkeleton } from "./slot-grid";
import { StaffChips } from "./staff-chips";
import { UnavailableDay } from "./unavailable-day";
import { useDayAvailability, useFirstFreeDate } from "./use-availability";

export interface SlotSelection {
  startAt: string;
  /** A staff member's id, or `any`. */
  staffId: string;
}

interface SlotPickerProps extends Omit<SlotFilter, "staffId"> {
  business: Pick<Business, "timeZone" | "maxAdvanceDays">;
  /** The people to choose from. A single person is chosen without asking. */
  staffMembers: PublicStaffMember[];
  /** Preselects one of `staffMembers` instead of "Any available". */
  initialStaffId?: string;
  /** Opens on this date instead of the first one with slots. A past date is ignored. */
  initialDate?: LocalDate;
  /** The slot that the booking being moved already has. */
  currentSlot?: SlotSelection;
  /** Offered if no date is free, such as calling the business. */
  fallbackAction?: ButtonProps;
  onSelect: (selection: SlotSelection) => void;
}

function resolveStaffId(staffMembers: PublicStaffMember[], chosenStaffId: string | undefined): string {
  const staffMember = staffMembers.length === 1 ? staffMembers[0] : staffMembers.find(({ id }) => id === chosenStaffId);
  return staffMember?.id ?? "any";
}

/** Picks a person, a date and a free time. It opens on the first date with slots. Render it in a scrolling `Screen`. */
export function SlotPicker({
  business: { timeZone, maxAdvanceDays },
  staffMembers,
  initialStaffId,
  initialDate,
  currentSlot,
  fallbackAction,
  onSelect,
  ...filter
}: SlotPickerProps): ReactNode {
  const today = useToday(timeZone);
  const [chosenStaffId, setChosenStaffId] = useState(initialStaffId);
  const [chosenDate, setChosenDate] = useState(initialDate);
  const staffId = resolveStaffId(staffMembers, chosenStaffId);
  const hasStaffChoice = staffMembers.length > 1;
  // To a client, a day off of the only person who offers the service is a closed day.
  const isStaffNamed = hasStaffChoice || filter.source === "staff";
  const chosenStaffName = isStaffNamed ? staffMembers.find(({ id }) => id === staffId)?.name : undefined;
  const search = {
    filter: { ...filter, staffId },
    today,
    lastDate: addDaysToDate(today, maxAdvanceDays),
  };

  const firstFreeDateQuery = useFirstFreeDate(search, today);
  const defaultDate = firstFreeDateQuery.currentData === null ? today : firstFreeDateQuery.currentData;
  const selectedDate = chosenDate && chosenDate >= today ? chosenDate : defaultDate;
  const dayQuery = useDayAvailability(search, selectedDate ?? today);

  function selectSlot(startAt: string): void {
    // The date then stays on screen even if its last slot turns out to be taken.
    setChosenDate(selectedDate);
    onSelect({ startAt, staffId });
  }

  return (
    <>
      {hasStaffChoice && <StaffChips staffMembers={staffMembers} staffId={staffId} onChange={setChosenStaffId} />}
      <MonthTitle search={search} selectedDate={selectedDate ?? today} onSelect={setChosenDate} />
      <DateStrip
        search={search}
        selectedDate={selectedDate}
        nonWorkingLabel={chosenStaffName ? "Off" : "Closed"}
        onSelect={setChosenDate}
      />
      <QueryContent
        query={selectedDate ? dayQuery : { ...firstFreeDateQuery, currentData: undefined }}
        skeleton={<SlotGridSkeleton />}
      >
        {(day) =>
          day.slots.length > 0 ? (
            <SlotGrid
              slots={day.slots}
              timeZone={timeZone}
              currentStartAt={currentSlot?.staffId === staffId ? currentSlot.startAt : undefined}
              onSelect={selectSlot}
            />
          ) : (
            <UnavailableDay
              search={search}
              day={day}
              staffName={chosenStaffName}
              fallbackAction={fallbackAction}
              onSelectDate={setChosenDate}
            />
          )
        }
      </QueryContent>
    </>
  );
}
