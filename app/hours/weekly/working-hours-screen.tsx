import { useEffect, useState, type ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation/stack";
import { QueryContent } from "@/components/query-content";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { useMembership } from "@/hooks/use-account";
import { useRefreshTags } from "@/hooks/use-refresh-tags";
import { useAppDispatch } from "@/hooks/use-store";
import { useGetHoursQuery, useUpdateHoursMutation } from "@/lib/api/hours";
import { completeSetupStep } from "@/lib/store/setup-checklist-slice";
import { formatDuration } from "@/shared/format/duration";
import { hoursSchema, type Hours } from "@/shared/schemas/hours";
import { useWorkingTimeChange } from "../editor/use-working-time-change";
import { WorkingTimeEditor } from "../editor/working-time-editor";
import { ShiftOverrideSection } from "../overrides/shift-override-section";
import { sumWorkingMin } from "../shifts/shift-editing";
import { TimeOffSection } from "../time-off/time-off-section";
import { useStaffTitle } from "../use-staff-title";
import { AutoBreakCard } from "./auto-break-card";
import { WeeklyGrid } from "./weekly-grid";
import { WeeklyGridSkeleton } from "./weekly-grid-skeleton";

export function WorkingHoursScreen({ route }: ScreenProps<"WorkingHours">): ReactNode {
  const { staffId } = route.params;
  const dispatch = useAppDispatch();
  const { businessId } = useMembership();
  const title = useStaffTitle(staffId, "hours") ?? "Working hours";
  const hoursQuery = useGetHoursQuery(staffId);
  const refreshHours = useRefreshTags(["Hours"]);
  const [updateHours] = useUpdateHoursMutation();
  const change = useWorkingTimeChange();
  // `draft` is null until the first edit. After that, a refetch does not overwrite it.
  const [draft, setDraft] = useState<Hours | null>(null);
  const hours = draft ?? hoursQuery.currentData;

  useEffect(() => {
    dispatch(completeSetupStep({ businessId, step: "checkHours" }));
  }, [dispatch, businessId]);

  async function saveHours(): Promise<void> {
    const { data, error } = hoursSchema.safeParse(hours);
    if (error) return showToast({ message: error.issues.map(({ message }) => message).join("\n"), isError: true });
    await change
      .submitChange({
        sendRequest: (acknowledgement) => updateHours({ ...data, ...acknowledgement, staffId }),
        successMessage: "The hours are saved.",
      })
      .catch(showErrorToast);
  }

  if (!hours) {
    return (
      <Screen header={<Header title={title} />}>
        <QueryContent query={hoursQuery} skeleton={<WeeklyGridSkeleton />}>
          {() => null}
        </QueryContent>
      </Screen>
    );
  }

  return (
    <WorkingTimeEditor
      title={title}
      navigationButton="back"
      change={change}
      conflictLabel="outside these hours"
      isDirty={JSON.stringify(hours) !== JSON.stringify(hoursQuery.currentData)}
      onSave={saveHours}
      onRefresh={refreshHours}
    >
      <WeeklyGrid weeklyShifts={hours.shifts} onChange={(shifts) => setDraft({ ...hours, shifts })} />
      <Text variant="secondary" color="textSecondary" align="center">
        {hours.shifts.length > 0
          ? `${formatDuration(sumWorkingMin(hours.shifts))} a week. Tap a day to change it.`
          : "No weekly hours. Switch a day on to take bookings."}
      </Text>
      <AutoBreakCard rule={hours.autoBreakRule} onChange={(autoBreakRule) => setDraft({ ...hours, autoBreakRule })} />
      <TimeOffSection staffId={staffId} />
      <ShiftOverrideSection staffId={staffId} weeklyShifts={hours.shifts} />
    </WorkingTimeEditor>
  );
}
