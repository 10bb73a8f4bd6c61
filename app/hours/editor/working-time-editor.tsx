import type { ReactNode } from "react";
import { FormHeader } from "@/components/form/form-header";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useMembership } from "@/hooks/use-account";
import { useNowMs } from "@/hooks/use-now";
import { getTimeZoneLabel } from "@/lib/format/time";
import { AffectedBookingsSheet } from "./affected-bookings-sheet";
import type { WorkingTimeChange } from "./use-working-time-change";

interface WorkingTimeEditorProps {
  title: string;
  navigationButton?: "back" | "close";
  change: WorkingTimeChange;
  /** Ends the title of the warning: "2 bookings fall …". */
  conflictLabel: string;
  isDirty: boolean;
  onSave: () => void;
  onRefresh?: () => unknown;
  children: ReactNode;
}

/** The frame of every form that changes working time: Save, the time zone, and the warning about affected bookings. */
export function WorkingTimeEditor({
  change,
  conflictLabel,
  isDirty,
  onRefresh,
  children,
  ...header
}: WorkingTimeEditorProps): ReactNode {
  const timeZoneLabel = getTimeZoneLabel(useNowMs(), useMembership().business.timeZone);
  return (
    <Screen
      header={<FormHeader {...header} formState={{ isDirty, isSubmitting: change.isPending }} />}
      onRefresh={onRefresh}
    >
      {timeZoneLabel !== null && <Notice icon="public" message={`Dates and times are in ${timeZoneLabel}.`} />}
      {children}
      <AffectedBookingsSheet change={change} conflictLabel={conflictLabel} />
    </Screen>
  );
}
