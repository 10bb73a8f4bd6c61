import type { ReactNode } from "react";
import { Notice } from "@/components/ui/notice";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { useAccount } from "@/hooks/use-account";
import { useNowMs } from "@/hooks/use-now";
import { useAppDispatch } from "@/hooks/use-store";
import { useCreateTimeOffMutation } from "@/lib/api/time-off";
import { linkTimeOff } from "@/lib/store/appointment-time-off-slice";
import type { Appointment } from "@/shared/schemas/booking";
import type { Membership } from "@/shared/schemas/user";
import { isUpcoming } from "./appointment-phase";
import { isTimeOffOutdated } from "./is-time-off-outdated";
import { OutdatedTimeOffNotice } from "./outdated-time-off-notices";
import { useLinkedTimeOff } from "./use-linked-time-off";
import { useWorkConflict } from "./use-work-conflict";

/** The team can read the reason, so it names neither the service nor the business. */
const TIME_OFF_REASON = "Personal appointment";

interface MembershipNoticesProps {
  appointment: Appointment;
  membership: Membership;
}

interface WorkConflictNoticeProps extends MembershipNoticesProps {
  /** False while another notice offers to move the existing time off. */
  canBlock: boolean;
}

function WorkConflictNotice({ appointment, membership, canBlock }: WorkConflictNoticeProps): ReactNode {
  const { startAt, endAt } = appointment;
  const { business, staffId } = membership;
  const dispatch = useAppDispatch();
  const { conflict, isFetching } = useWorkConflict(appointment, membership);
  const [createTimeOff, { isLoading }] = useCreateTimeOffMutation();

  async function blockTime(): Promise<void> {
    if (isLoading || isFetching) return;
    const timeOff = await createTimeOff({ staffId, startAt, endAt, reason: TIME_OFF_REASON }).unwrap();
    dispatch(linkTimeOff({ timeOffId: timeOff.id, bookingId: appointment.id }));
    showToast({ message: `Added to your time off at ${business.name}.` });
  }

  if (conflict === "booked") {
    return <Notice tone="warning" icon="work" message={`A client is booked with you at ${business.name} then.`} />;
  }
  if (conflict === "bookable" && canBlock) {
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

function MembershipNotices({ appointment, membership }: MembershipNoticesProps): ReactNode {
  const nowMs = useNowMs();
  const outdatedTimeOff = useLinkedTimeOff(membership.staffId).find(
    (timeOff) => timeOff.bookingId === appointment.id && isTimeOffOutdated(timeOff, appointment),
  );
  return (
    <>
      {isUpcoming(appointment, nowMs) && (
        <WorkConflictNotice appointment={appointment} membership={membership} canBlock={!outdatedTimeOff} />
      )}
      {outdatedTimeOff && (
        <OutdatedTimeOffNotice
          key={outdatedTimeOff.id}
          timeOff={outdatedTimeOff}
          appointment={appointment}
          membership={membership}
        />
      )}
    </>
  );
}

/** Warns a staff member if their own appointment falls in their working time, or its time off is outdated. */
export function WorkConflictNotices({ appointment }: { appointment: Appointment }): ReactNode {
  return useAccount()
    .memberships.filter(({ staffId }) => staffId !== appointment.staffId)
    .map((membership) => (
      <MembershipNotices key={membership.staffId} appointment={appointment} membership={membership} />
    ));
}
