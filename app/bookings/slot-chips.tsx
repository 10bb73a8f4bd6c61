import { useState, type ReactNode } from "react";
import type { SlotSelection } from "@/components/slot-picker/slot-picker";
import { StaffAvatar } from "@/components/staff-avatar";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { DateTimePicker } from "@/components/ui/date-time-picker";
import { Sheet } from "@/components/ui/sheet";
import { useMembership } from "@/hooks/use-account";
import { useToday } from "@/hooks/use-now";
import { formatRelativeDate } from "@/lib/format/date";
import { formatZonedTime } from "@/lib/format/time";
import { getShortName } from "@/shared/format/name";
import type { LocalDate } from "@/shared/scheduling/local-date";
import type { LocalTime } from "@/shared/scheduling/local-time";
import { toInstantMs, toLocalDate, toLocalTime } from "@/shared/scheduling/time-zone";
import type { PublicStaffMember } from "@/shared/schemas/staff";
import { StaffChoiceList, type PlannedBooking } from "./staff-choice-list";

interface SlotChipsProps {
  slot: SlotSelection;
  booking: PlannedBooking;
  /** With a single person there is no staff chip. */
  staffMembers: PublicStaffMember[];
  onChange: (changes: Partial<SlotSelection>) => void;
}

function StaffChip({ slot, booking, staffMembers, onChange }: SlotChipsProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selected = staffMembers.find(({ id }) => id === slot.staffId);
  const label = selected ? getShortName(selected.name) : "Any available";

  function selectStaffMember(staffId: string): void {
    setIsOpen(false);
    onChange({ staffId });
  }

  return (
    <>
      <Chip
        role="button"
        label={label}
        accessibilityLabel={`With ${label}`}
        icon="groups"
        leading={selected && <StaffAvatar staffMember={selected} size={30} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Who is it with?" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <StaffChoiceList slot={slot} staffMembers={staffMembers} booking={booking} onSelect={selectStaffMember} />
      </Sheet>
    </>
  );
}

/** Shows the date, time and staff member of a slot. Each chip opens a picker that allows any value, free or not. */
export function SlotChips({ slot, booking, staffMembers, onChange }: SlotChipsProps): ReactNode {
  const { timeZone } = useMembership().business;
  const today = useToday(timeZone);
  const startMs = Date.parse(slot.startAt);
  const date = toLocalDate(startMs, timeZone);
  const time = toLocalTime(startMs, timeZone);
  const dateLabel = formatRelativeDate(date, today);
  const timeLabel = formatZonedTime(startMs, timeZone);

  function changeStart(nextDate: LocalDate, nextTime: LocalTime): void {
    onChange({ startAt: new Date(toInstantMs(nextDate, nextTime, timeZone)).toISOString() });
  }

  return (
    <ChipGroup>
      <DateTimePicker title="Date" mode="date" value={date} onChange={(nextDate) => changeStart(nextDate, time)}>
        {(openPicker) => (
          <Chip
            role="button"
            icon="event"
            label={dateLabel}
            accessibilityLabel={`Date, ${dateLabel}`}
            onPress={openPicker}
          />
        )}
      </DateTimePicker>
      <DateTimePicker title="Time" mode="time" value={time} onChange={(nextTime) => changeStart(date, nextTime)}>
        {(openPicker) => (
          <Chip
            role="button"
            icon="schedule"
            label={timeLabel}
            accessibilityLabel={`Time, ${timeLabel}`}
            onPress={openPicker}
          />
        )}
      </DateTimePicker>
      {staffMembers.length > 1 && (
        <StaffChip slot={slot} booking={booking} staffMembers={staffMembers} onChange={onChange} />
      )}
    </ChipGroup>
  );
}
