import type { ReactNode } from "react";
import { StaffAvatar } from "@/components/staff-avatar";
import { Chip, ChipScroller } from "@/components/ui/chip";
import { SectionLabel } from "@/components/ui/section-title";
import { showErrorToast } from "@/components/ui/toast";
import { useCachedStaff } from "@/hooks/use-calendar-cache";
import { useIsOnline } from "@/hooks/use-is-online";
import { useLazyGetHoursQuery } from "@/lib/api/hours";
import { getWeekdayName } from "@/lib/format/weekly-hours";
import { getShortName } from "@/shared/format/name";
import type { DayShift } from "@/shared/schemas/hours";
import { getWeekdayShifts } from "../shifts/shift-editing";

interface ColleagueHoursChipsProps {
  /** The staff member whose hours are being edited. */
  staffId: string;
  weekday: number;
  onSelect: (shifts: DayShift[]) => void;
}

/** Copies a colleague's weekly shifts. It ignores their overrides, so the second half of a swap gets the original. */
export function ColleagueHoursChips({ staffId, weekday, onSelect }: ColleagueHoursChipsProps): ReactNode {
  const isOnline = useIsOnline();
  const colleagues = useCachedStaff().filter(({ id, bookable }) => id !== staffId && bookable);
  const [loadHours, { isFetching }] = useLazyGetHoursQuery();

  async function copyShifts(colleagueId: string): Promise<void> {
    const { shifts } = await loadHours(colleagueId).unwrap();
    onSelect(getWeekdayShifts(shifts, weekday));
  }

  if (colleagues.length === 0) return null;
  return (
    <>
      <SectionLabel label={`Copy a colleague’s usual ${getWeekdayName(weekday)}`} />
      <ChipScroller>
        {colleagues.map((colleague) => (
          <Chip
            key={colleague.id}
            role="button"
            label={getShortName(colleague.name)}
            accessibilityLabel={`Copy the hours of ${colleague.name}`}
            leading={<StaffAvatar staffMember={colleague} size={30} />}
            isDisabled={!isOnline || isFetching}
            onPress={() => void copyShifts(colleague.id).catch(showErrorToast)}
          />
        ))}
      </ChipScroller>
    </>
  );
}
