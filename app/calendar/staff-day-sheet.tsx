import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ActionRow } from "@/components/action-row";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { showErrorToast } from "@/components/ui/toast";
import { useMembership } from "@/hooks/use-account";
import { useToday } from "@/hooks/use-now";
import { useLazyGetHoursQuery, useLazyListShiftOverridesQuery } from "@/lib/api/hours";
import { formatDate } from "@/lib/format/date";
import { getShortName } from "@/shared/format/name";
import type { GridColumn } from "./layout/grid-columns";

interface StaffDaySheetProps {
  column: GridColumn;
  isOpen: boolean;
  onClose: () => void;
  onShowWeek: (staffId: string) => void;
}

/** The actions on one column of the day view. */
export function StaffDaySheet({ column, isOpen, onClose, onShowWeek }: StaffDaySheetProps): ReactNode {
  const { date, staffMember } = column;
  const staffId = staffMember.id;
  const { navigate } = useNavigation();
  const { role, business } = useMembership();
  const isEditable = date >= useToday(business.timeZone);
  const [loadHours, hoursQuery] = useLazyGetHoursQuery();
  const [loadOverrides, overridesQuery] = useLazyListShiftOverridesQuery();

  async function openShiftOverrideForm(): Promise<void> {
    const [hours, overrides] = await Promise.all([loadHours(staffId).unwrap(), loadOverrides(staffId).unwrap()]);
    const shiftOverride = overrides.items.find((override) => override.date === date);
    onClose();
    navigate("ShiftOverrideForm", { staffId, weeklyShifts: hours.shifts, shiftOverride, date });
  }

  function openClosedPeriodForm(): void {
    onClose();
    navigate("ClosedPeriodForm", { date });
  }

  function showWeek(): void {
    onClose();
    onShowWeek(staffId);
  }

  return (
    <Sheet title={`${getShortName(staffMember.name)} · ${formatDate(date, "short")}`} isOpen={isOpen} onClose={onClose}>
      <ListGroup>
        {isEditable && (
          <ActionRow
            icon="edit-calendar"
            title="Change hours"
            subtitle="Other hours or a day off, on this date only"
            isPending={hoursQuery.isFetching || overridesQuery.isFetching}
            onPress={() => void openShiftOverrideForm().catch(showErrorToast)}
          />
        )}
        <ListRow icon="view-week" title="Show the week" hasChevron={false} onPress={showWeek} />
      </ListGroup>
      {isEditable && role === "owner" && !column.data?.isClosed && (
        <ListGroup>
          <ActionRow
            icon="event-busy"
            title="Close for the day"
            subtitle="For the whole business, as on a holiday"
            onPress={openClosedPeriodForm}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
