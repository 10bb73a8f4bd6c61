import type { ReactNode } from "react";
import { Notice } from "@/components/ui/notice";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { useAccount } from "@/hooks/use-account";
import { useGetCalendarQuery } from "@/lib/api/calendar";
import { useCreateTimeOffMutation } from "@/lib/api/time-off";
import { toLocalDate } from "@/shared/scheduling/time-zone";
import type { Appointment } from "@/shared/schemas/booking";
import type { Membership } from "@/shared/schemas/user";
import { findWorkConflict } from "./find-work-conflict";

/** The team can read the reason, so it names neither the service nor the business. */
const TIME_OFF_REASON = "Personal appointment";

interface WorkConflictNoticeProps {
  appointment: Appointment;
  membership: Membership;
}

function WorkConflictNotice({ appointment, membership }: WorkConflictNoticeProps): ReactNode {
  const { startAt, endAt } = appointment;
  const { business, businessId, staffId } = membership;
  const date = toLocalDate(Date.parse(startAt), business.timeZone);
  // The second date covers an appointment that runs past midnight.
  const { currentData: calendar, isFetching } = useGetCalendarQuery({ businessId, staffId, date, dayCount: 2 });
  const [createTimeOff, { isLoading }] = useCreateTimeOffMutation();
  const conflict = calendar && findWorkConflict(appointment, calendar.columns);

  async function blockTime(): Promise<void> {
    if (isLoading || isFetching) return;
    await createTimeOff({ staffId, startAt, endAt, reason: TIME_OFF_REASON }).unwrap();
    showToast({ message: `Added to your time off at ${business.name}.` });
  }

  if (conflict === "booked") {
    return <Notice tone="warning" icon="work" message={`A client is booked with you at ${business.name} then.`} />;
  }
  if (conflict === "bookable") {
    return (
      <Notice
        tone="warning"
        icon="work"
        message={`You work at ${business.name} then, and clients can still book you.`}
        action={{ label: "Block this time", onPress: () => void blockTime().catch(showErrorToast) }}
      />
    );
  }
  return null;
}

/** Warns a user who is also a staff member that their own appointment falls in their working time. */
export function WorkConflictNotices({ appointment }: { appointment: Appointment }): ReactNode {
  return useAccount()
    .memberships.filter(({ staffId }) => staffId !== appointment.staffId)
    .map((membership) => (
      <WorkConflictNotice key={membership.staffId} appointment={appointment} membership={membership} />
    ));
}
