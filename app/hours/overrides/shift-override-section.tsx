import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/list-row";
import { useMembership } from "@/hooks/use-account";
import { useToday } from "@/hooks/use-now";
import { useListShiftOverridesQuery } from "@/lib/api/hours";
import { formatDateRange } from "@/lib/format/date-range";
import { formatDayBreaks, formatDayShifts } from "@/lib/format/weekly-hours";
import type { Shift } from "@/shared/schemas/hours";
import { EntryListSection } from "../entry-list-section";

export function ShiftOverrideSection({ staffId, weeklyShifts }: { staffId: string; weeklyShifts: Shift[] }): ReactNode {
  const navigation = useNavigation();
  const today = useToday(useMembership().business.timeZone);
  const shiftOverridesQuery = useListShiftOverridesQuery(staffId);
  return (
    <EntryListSection
      title="Hours for one date"
      query={shiftOverridesQuery}
      emptyRow={{
        icon: "edit-calendar",
        title: "Every week is the same",
        subtitle: "Add an extra day or a late start",
      }}
      onAdd={() => navigation.navigate("ShiftOverrideForm", { staffId, weeklyShifts })}
      renderRow={(shiftOverride) => {
        const { date, shifts } = shiftOverride;
        return (
          <ListRow
            key={date}
            icon="edit-calendar"
            title={formatDateRange({ firstDate: date, lastDate: date }, today)}
            subtitle={[formatDayShifts(shifts), formatDayBreaks(shifts)].filter(Boolean).join(" · ")}
            onPress={() => navigation.navigate("ShiftOverrideForm", { staffId, weeklyShifts, shiftOverride })}
          />
        );
      }}
    />
  );
}
