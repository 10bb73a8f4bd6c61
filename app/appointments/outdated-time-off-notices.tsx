import type { ReactNode } from "react";
import { Notice } from "@/components/ui/notice";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { useAccount } from "@/hooks/use-account";
import { useNowMs } from "@/hooks/use-now";
import { useGetBookingQuery } from "@/lib/api/bookings";
import { useDeleteTimeOffMutation, useUpdateTimeOffMutation } from "@/lib/api/time-off";
import { formatDateTime } from "@/lib/format/time";
import type { Appointment } from "@/shared/schemas/booking";
import type { TimeOff } from "@/shared/schemas/time-off";
import type { Membership } from "@/shared/schemas/user";
import { isUpcoming } from "./appointment-phase";
import { isTimeOffOutdated } from "./is-time-off-outdated";
import { useLinkedTimeOff, type LinkedTimeOff } from "./use-linked-time-off";
import { useWorkConflict } from "./use-work-conflict";

interface OutdatedTimeOffNoticeProps {
  timeOff: TimeOff;
  appointment: Appointment;
  membership: Membership;
}

/** Offers to move `timeOff` if clients could book the new time of `appointment`, and otherwise to remove it. */
export function OutdatedTimeOffNotice({ timeOff, appointment, membership }: OutdatedTimeOffNoticeProps): ReactNode {
  const { startAt, endAt, status } = appointment;
  const { name: businessName, timeZone } = membership.business;
  const nowMs = useNowMs();
  const { conflict } = useWorkConflict(appointment, membership);
  const [updateTimeOff, update] = useUpdateTimeOffMutation();
  const [deleteTimeOff, deletion] = useDeleteTimeOffMutation();

  async function moveTimeOff(): Promise<void> {
    if (update.isLoading) return;
    await updateTimeOff({ timeOffId: timeOff.id, startAt, endAt, reason: timeOff.reason }).unwrap();
    showToast({ message: `Your time off at ${businessName} is moved.` });
  }

  async function removeTimeOff(): Promise<void> {
    if (deletion.isLoading) return;
    await deleteTimeOff(timeOff.id).unwrap();
    showToast({ message: `Your time off at ${businessName} is removed.` });
  }

  if (conflict === undefined || update.isSuccess || deletion.isSuccess) return null;
  return (
    <Notice
      tone="warning"
      icon="work"
      title={status === "cancelled" ? "Your appointment was cancelled." : "Your appointment has changed."}
      message={`You still have time off at ${businessName} on ${formatDateTime(timeOff.startAt, timeZone)}.`}
      action={
        conflict === "bookable" && isUpcoming(appointment, nowMs)
          ? { label: "Move it", onPress: () => void moveTimeOff().catch(showErrorToast) }
          : { label: "Remove it", onPress: () => void removeTimeOff().catch(showErrorToast) }
      }
    />
  );
}

function LinkedTimeOffNotice({ timeOff, membership }: { timeOff: LinkedTimeOff; membership: Membership }): ReactNode {
  const { currentData: appointment } = useGetBookingQuery(timeOff.bookingId);
  if (!appointment || !isTimeOffOutdated(timeOff, appointment)) return null;
  return <OutdatedTimeOffNotice timeOff={timeOff} appointment={appointment} membership={membership} />;
}

function MembershipNotices({ membership }: { membership: Membership }): ReactNode {
  return useLinkedTimeOff(membership.staffId).map((timeOff) => (
    <LinkedTimeOffNotice key={timeOff.id} timeOff={timeOff} membership={membership} />
  ));
}

/** Tells the user of all time off whose appointment was moved or cancelled, also by the other business. */
export function OutdatedTimeOffNotices(): ReactNode {
  return useAccount().memberships.map((membership) => (
    <MembershipNotices key={membership.staffId} membership={membership} />
  ));
}
