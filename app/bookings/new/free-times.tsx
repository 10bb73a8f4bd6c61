import { useState, type ReactNode } from "react";
import { QuerySection } from "@/components/query-section";
import type { SlotSelection } from "@/components/slot-picker/slot-picker";
import { Notice } from "@/components/ui/notice";
import { SectionLabel } from "@/components/ui/section-title";
import { Sheet } from "@/components/ui/sheet";
import { SkeletonBlock } from "@/components/ui/skeleton";
import { RADII, SIZES } from "@/constants/theme";
import { useMembership } from "@/hooks/use-account";
import { useGetAvailabilityQuery } from "@/lib/api/availability";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { Service } from "@/shared/schemas/service";
import type { PublicStaffMember } from "@/shared/schemas/staff";
import { StaffSlotPicker } from "../staff-slot-picker";
import { FreeTimeChips } from "./free-time-chips";

interface FreeTimesProps {
  service: Service;
  slot: SlotSelection;
  staffMembers: PublicStaffMember[];
  onSelect: (slot: SlotSelection) => void;
}

/** Offers the free times around `slot` as chips, and those of every date in a sheet. */
export function FreeTimes({ service, slot, staffMembers, onSelect }: FreeTimesProps): ReactNode {
  const { business } = useMembership();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { staffId } = slot;
  const date = toLocalDate(Date.parse(slot.startAt), business.timeZone);
  const filter = { serviceId: service.id, durationMin: service.durationMin };
  const query = useGetAvailabilityQuery({ ...filter, source: "staff", staffId, date, dayCount: 1 });

  function selectFromSheet(selection: SlotSelection): void {
    setIsSheetOpen(false);
    onSelect(selection);
  }

  function renderSlots(slots: string[]): ReactNode {
    if (slots.length === 0) return <Notice tone="neutral" icon="event-busy" message="No free times on this day." />;
    return (
      <FreeTimeChips
        slots={slots}
        selectedStartAt={slot.startAt}
        onSelect={(startAt) => onSelect({ startAt, staffId })}
      />
    );
  }

  return (
    <>
      <SectionLabel
        label="Free times"
        action={{ label: "See all", accessibilityLabel: "See all free times", onPress: () => setIsSheetOpen(true) }}
      />
      <QuerySection
        query={query}
        skeleton={<SkeletonBlock height={SIZES.touchTarget} radius={RADII.pill} />}
        errorMessage="Free times didn’t load."
      >
        {({ days }) => renderSlots(days[0]?.slots ?? [])}
      </QuerySection>
      <Sheet title="Free times" isOpen={isSheetOpen} isContentDraggable={false} onClose={() => setIsSheetOpen(false)}>
        <StaffSlotPicker
          {...filter}
          staffMembers={staffMembers.filter(({ id }) => id === staffId)}
          initialDate={date}
          onSelect={selectFromSheet}
        />
      </Sheet>
    </>
  );
}
