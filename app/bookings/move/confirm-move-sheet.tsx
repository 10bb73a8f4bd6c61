import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { useState, type ReactNode } from "react";
import type { SlotSelection } from "@/components/slot-picker/slot-picker";
import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useMembership } from "@/hooks/use-account";
import { useShowsStaffName } from "@/hooks/use-calendar-cache";
import { playOutcomeHaptic } from "@/lib/device/haptics";
import { formatInstantDate } from "@/lib/format/date";
import { formatDateTime, formatTime } from "@/lib/format/time";
import { getShortName } from "@/shared/format/name";
import { isOnSameWeekday } from "@/shared/scheduling/following-visits";
import type { Booking } from "@/shared/schemas/booking";
import type { PublicStaffMember } from "@/shared/schemas/staff";
import { NotifyBookedClientCard } from "../notify-booked-client-card";
import { SeriesScopeChoice } from "../series-scope-choice";
import { SlotChips } from "../slot-chips";
import { useFollowingVisits } from "../use-series-visits";
import { describeMoveError } from "./describe-move-error";
import { useMoveRequest } from "./use-move-request";

interface ConfirmMoveSheetProps {
  isOpen: boolean;
  booking: Booking;
  target: SlotSelection;
  staffMembers: PublicStaffMember[];
  onTargetChange: (target: SlotSelection) => void;
  onClose: () => void;
  onMoved: () => void;
}

export function ConfirmMoveSheet({
  isOpen,
  booking,
  target,
  staffMembers,
  onTargetChange,
  onClose,
  onMoved,
}: ConfirmMoveSheetProps): ReactNode {
  const { timeZone } = useMembership().business;
  const [includesFollowing, setIncludesFollowing] = useState(false);
  const [notifyClient, setNotifyClient] = useState(true);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { sendMove, isPending } = useMoveRequest(booking, includesFollowing);

  const move = { fromMs: Date.parse(booking.startAt), toMs: Date.parse(target.startAt) };
  const durationMin = differenceInMinutes(booking.endAt, booking.startAt);
  const followingVisits = useFollowingVisits(booking).filter(({ startAt }) =>
    isOnSameWeekday(Date.parse(startAt), move.fromMs, timeZone),
  );
  const visitsLabel = `${followingVisits.length + 1} visits`;
  const staffSuffix = useShowsStaffName(booking.staffId) ? ` with ${getShortName(booking.staffName)}` : "";
  const timeLabel = formatTime(target.startAt, timeZone);
  const weeklyTimeLabel = `${formatInstantDate(target.startAt, timeZone, "weekday")}s at ${timeLabel}`;

  function changeTarget(changes: Partial<SlotSelection>): void {
    setErrorMessage(undefined);
    onTargetChange({ ...target, ...changes });
  }

  function changeScope(nextIncludesFollowing: boolean): void {
    setErrorMessage(undefined);
    setIncludesFollowing(nextIncludesFollowing);
  }

  function closeSheet(): void {
    setErrorMessage(undefined);
    onClose();
  }

  async function submitMove(): Promise<void> {
    const movedBooking = await sendMove(target, notifyClient).catch((error: unknown) =>
      setErrorMessage(describeMoveError(error, move, timeZone)),
    );
    if (!movedBooking) return;
    playOutcomeHaptic("success");
    onMoved();
    if (includesFollowing) showToast({ message: `Moved ${visitsLabel} to ${weeklyTimeLabel}.` });
  }

  return (
    <Sheet title="Move to" isOpen={isOpen} onClose={closeSheet}>
      <SlotChips
        slot={target}
        booking={{ bookingId: booking.id, durationMin, bufferMin: booking.bufferMin }}
        staffMembers={staffMembers}
        onChange={changeTarget}
      />
      <FieldError message={errorMessage} />
      <Text variant="secondary" color="textSecondary">
        {`Instead of ${formatDateTime(booking.startAt, timeZone)}${staffSuffix}`}
      </Text>
      {followingVisits.length > 0 && (
        <SeriesScopeChoice
          followingTitle={`This and all later ${formatInstantDate(booking.startAt, timeZone, "weekday")}s`}
          followingSubtitle={`${visitsLabel} move to ${weeklyTimeLabel}`}
          includesFollowing={includesFollowing}
          onChange={changeScope}
        />
      )}
      <NotifyBookedClientCard booking={booking} isOn={notifyClient} onChange={setNotifyClient} />
      <Button
        label={includesFollowing ? `Move ${visitsLabel}` : `Move to ${timeLabel}`}
        requiresNetwork
        isDisabled={target.startAt === booking.startAt && target.staffId === booking.staffId}
        isPending={isPending}
        onPress={submitMove}
      />
    </Sheet>
  );
}
